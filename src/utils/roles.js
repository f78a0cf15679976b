export const ROLE_ICONS = {
  mistri: 'account-hard-hat',
  dealer: 'storefront-outline',
  architect: 'math-compass',
};
