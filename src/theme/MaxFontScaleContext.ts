import { createContext } from 'react';
import { MAX_FONT_SCALE } from './typography';

/** The largest text scale of the `Text` components in a subtree. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE);
