// What a Screen and its ScrollContent provide to their descendants.

import { createContext } from 'react';

/** Holds the ref of the Screen's root view. Its `current` is null once the Screen has unmounted. */
export const ScreenRefContext = createContext(null);

/** Holds the height of the footer, which covers ScrollContent while the keyboard is open. */
export const FooterHeightContext = createContext(0);

/** Holds a function that scrolls to a view. Of several calls at once, the first counts. */
export const ScrollToViewContext = createContext(null);
