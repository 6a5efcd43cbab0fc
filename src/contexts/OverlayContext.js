import { createContext } from 'react';

/** `{setOverlay(id, overlay), removeOverlay(id)}`, provided by OverlayProvider. */
export const OverlayContext = createContext(null);
