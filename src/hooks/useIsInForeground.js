import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True unless the app is in the background. A system prompt on iOS leaves it true. */
export function useIsInForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
