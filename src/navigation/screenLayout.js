import { useIsFocused } from '@react-navigation/native';

import { VisibilityProvider } from '../contexts/VisibilityContext';

function ScreenLayout({ children }) {
  return <VisibilityProvider isVisible={useIsFocused()}>{children}</VisibilityProvider>;
}

/** A navigator's `screenLayout`. It is called as a function, so it cannot use hooks itself. */
export function renderScreenLayout({ children }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
