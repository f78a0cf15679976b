import { createContext, use } from 'react';

/** Holds the result of `useAppLockController`. */
export const AppLockContext = createContext(null);

export function useAppLock() {
  return use(AppLockContext);
}
