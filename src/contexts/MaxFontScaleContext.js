import { createContext } from 'react';

/** The default `maxFontSizeMultiplier` of Text and TextInput, provided by CompactText. */
export const MaxFontScaleContext = createContext(undefined);
