import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * True for a moment after mount and after `contentKey` changes. A control that appears under the
 * user's finger ignores taps meanwhile, because they were meant for what was there before.
 */
export function useDoubleTapGuard(contentKey) {
  const [settledKey, setSettledKey] = useState(undefined);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return settledKey !== contentKey;
}
