import i18n, { t } from 'i18next';

const DEALER_REASONS = ['outOfStock', 'tooFar', 'noVehicle'];
const DISPUTE_REASONS = ['notReceived', 'shortWeight', 'wrongProduct'];

function getReasonText(name, language) {
  return t(`orderActions.reasons.${name}`, { lng: language });
}

/** @param {'decline' | 'cancel' | 'dispute'} action */
export function listSuggestedReasons(action) {
  return (action === 'dispute' ? DISPUTE_REASONS : DEALER_REASONS).map((name) =>
    getReasonText(name),
  );
}

/** Translates a suggestion that was chosen in another language. Typed text is returned as it is. */
export function translateReason(text) {
  const languages = Object.keys(i18n.options.resources);
  const matchingName = [...DEALER_REASONS, ...DISPUTE_REASONS].find((name) =>
    languages.some((language) => getReasonText(name, language) === text),
  );
  return matchingName ? getReasonText(matchingName) : text;
}
