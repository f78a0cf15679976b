import { createContext, use } from 'react';

/** Holds the phone features that an entry point hands to <App>. See src/adapters/. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return use(AdaptersContext);
}
