import { createContext, use } from 'react';

const VisibilityContext = createContext(true);

export function VisibilityProvider({ isVisible, children }) {
  const isParentVisible = useIsVisible();
  return <VisibilityContext value={isParentVisible && isVisible}>{children}</VisibilityContext>;
}

/** False in a component that stays mounted under another screen, another tab or an overlay. */
export function useIsVisible() {
  return use(VisibilityContext);
}
