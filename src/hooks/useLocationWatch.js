import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useIsInForeground } from './useIsInForeground';

const ACCESS_CHECK_INTERVAL_MS = 2000;
const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 2 * 60_000;

/** Prompts for permission on each attempt, and re-reads it on each return to the app. */
function useLocationAccess(attemptCount) {
  const { location } = useAdapters();
  const isInForeground = useIsInForeground();
  const [access, setAccess] = useState(null);
  const hasPrompted = access !== null;

  // A failed request counts as a denial, so that the user can go on without a position.
  const storeAccess = useEffectEvent((accessPromise) =>
    accessPromise.catch(() => 'denied').then(setAccess),
  );

  useEffect(() => {
    storeAccess(location.requestAccess());
  }, [location, attemptCount]);

  useEffect(() => {
    if (hasPrompted && isInForeground) storeAccess(location.getAccess());
  }, [location, hasPrompted, isInForeground]);

  // Android's quick settings turn location on while the app stays in the foreground.
  useEffect(() => {
    if (access !== 'disabled') return;
    const intervalId = setInterval(
      () => storeAccess(location.getAccess()),
      ACCESS_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [location, access]);

  return access;
}

/**
 * Watches the phone's position while mounted.
 *
 * @param {(fix: import('../adapters/location').LocationFix) => void} [onFix]
 * @returns `access` is null until the permission prompt is answered. `fix` is the latest fix of
 *   the past 2 minutes, or null. `missingFixReason` explains a missing fix: 'denied', 'disabled',
 *   'locating' or, after 20 s, 'no_fix'.
 */
export function useLocationWatch(onFix) {
  const { location } = useAdapters();
  const [attemptCount, setAttemptCount] = useState(0);
  const [fix, setFix] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const access = useLocationAccess(attemptCount);
  const isInForeground = useIsInForeground();
  const isBlocked = access === 'denied' || access === 'disabled';

  const handleFix = useEffectEvent((nextFix) => {
    if (Date.now() - nextFix.timestamp > MAX_FIX_AGE_MS) return;
    setFix(nextFix);
    onFix?.(nextFix);
  });

  useEffect(() => {
    if (access === null || isBlocked || !isInForeground) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    const subscriptionPromise = location
      .watchPosition((nextFix) => handleFix(nextFix))
      .catch(() => setHasTimedOut(true));
    return () => {
      clearTimeout(timeoutId);
      subscriptionPromise.then((subscription) => subscription?.remove());
      setHasTimedOut(false);
      setFix(null);
    };
  }, [location, access, isBlocked, isInForeground, attemptCount]);

  useEffect(() => {
    if (!fix) return;
    const timeoutId = setTimeout(() => setFix(null), fix.timestamp + MAX_FIX_AGE_MS - Date.now());
    return () => clearTimeout(timeoutId);
  }, [fix]);

  const searchState = hasTimedOut ? 'no_fix' : 'locating';
  return {
    access,
    fix,
    missingFixReason: isBlocked ? access : searchState,
    restartWatch: () => setAttemptCount((count) => count + 1),
  };
}
