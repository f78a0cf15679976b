import { useRef, useState } from 'react';

import { useProgramRules } from '../../../contexts/AccountContext';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { isAccurate, verifyLocation } from '../../../utils/verification';

export const MAX_PHOTO_COUNT = 3;
const FIX_REPLACEMENT_WINDOW_MS = 60_000;

/** Replaces the latest photo's missing or inaccurate fix by an accurate one of the next minute. */
function improveLatestFix(photos, fix, limits) {
  const photo = photos.at(-1);
  const isImprovement =
    photo !== undefined &&
    !isAccurate(photo.fix?.accuracyM ?? null, limits) &&
    isAccurate(fix.accuracyM, limits) &&
    fix.timestamp >= photo.takenAt &&
    fix.timestamp <= photo.takenAt + FIX_REPLACEMENT_WINDOW_MS;
  return isImprovement ? [...photos.slice(0, -1), { ...photo, fix }] : photos;
}

function getLocationState(fix, flagReasons, watch) {
  if (flagReasons.length === 0) return 'verified';
  if (fix?.isMockLocation) return 'mock_location';
  if (watch.access === 'approximate') return 'approximate';
  if (fix) return flagReasons[0];
  return watch.fix ? 'no_fix' : watch.missingFixReason;
}

/**
 * Holds the photos of a POD and the verdict on its position. The position is the live one until
 * the first photo, and then that of the latest photo.
 *
 * @param {{uri: string, takenAt: number, fix: object | null}[]} initialPhotos
 */
export function usePodCapture(sitePin, initialPhotos) {
  const limits = useProgramRules().verification;
  const [photos, setPhotos] = useState(initialPhotos);
  const latestFixRef = useRef(null);

  function applyFix(nextFix) {
    latestFixRef.current = nextFix;
    setPhotos((currentPhotos) => improveLatestFix(currentPhotos, nextFix, limits));
  }

  const watch = useLocationWatch(applyFix);
  const fix = photos.length > 0 ? photos.at(-1).fix : watch.fix;
  const { distanceM, flagReasons } = verifyLocation(sitePin, fix, limits);
  const isAtSiteNow = verifyLocation(sitePin, watch.fix, limits).flagReasons.length === 0;

  /** Records the time and position now, and the photo when `takePhoto` resolves to its URI. */
  async function addPhoto(takePhoto) {
    const photo = { takenAt: Date.now(), fix: watch.fix, uri: await takePhoto() };
    setPhotos((currentPhotos) => [...currentPhotos, photo]);
    // A fix may have arrived while the photo was being processed.
    if (latestFixRef.current) applyFix(latestFixRef.current);
  }

  return {
    photos,
    fix,
    distanceM,
    locationState: getLocationState(fix, flagReasons, watch),
    isNoteRequired: flagReasons.includes('distance_exceeded'),
    wouldNewPhotoVerify: flagReasons.length > 0 && isAtSiteNow,
    addPhoto,
    removePhoto: (removedIndex) =>
      setPhotos(photos.filter((_photo, index) => index !== removedIndex)),
    restartWatch: watch.restartWatch,
  };
}
