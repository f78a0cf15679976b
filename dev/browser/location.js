const FIX_INTERVAL_MS = 1000;
const POSITION_OPTIONS = { maximumAge: 0, timeout: 10_000 };

/** @returns {'approximate' | 'denied' | 'disabled' | 'mock' | 'no_fix' | null} */
function getSimulatedCondition() {
  return localStorage.getItem('dev/location');
}

function convertToFix({ coords }) {
  return {
    pin: { lat: coords.latitude, lng: coords.longitude },
    accuracyM: getSimulatedCondition() === 'approximate' ? null : coords.accuracy,
    isMockLocation: getSimulatedCondition() === 'mock',
    timestamp: Date.now(),
  };
}

/** Reads the browser's position every second, as a phone's GPS reports it. */
export const location = {
  async getAccess() {
    const condition = getSimulatedCondition();
    if (['approximate', 'denied', 'disabled'].includes(condition)) return condition;
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? 'precise' : 'denied';
  },

  async requestAccess() {
    await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 100 }),
    );
    return location.getAccess();
  },

  async watchPosition(onFix) {
    function readPosition() {
      if (getSimulatedCondition() === 'no_fix') return;
      navigator.geolocation.getCurrentPosition(
        (position) => onFix(convertToFix(position)),
        null,
        POSITION_OPTIONS,
      );
    }

    readPosition();
    const intervalId = setInterval(readPosition, FIX_INTERVAL_MS);
    return { remove: () => clearInterval(intervalId) };
  },
};
