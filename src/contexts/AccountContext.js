import { createContext, use } from 'react';

/** Holds `{user, rules, products}`, which are loaded before any signed-in screen renders. */
export const AccountContext = createContext(null);

/** @returns {import('../services/schema').UserProfile} */
export function useCurrentUser() {
  return use(AccountContext).user;
}

/** @returns {import('../services/schema').ProgramRules} */
export function useProgramRules() {
  return use(AccountContext).rules;
}

/** @returns {import('../services/schema').ProductPublic[]} */
export function useProducts() {
  return use(AccountContext).products;
}
