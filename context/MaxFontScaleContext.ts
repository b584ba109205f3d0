import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@/constants/typography';

/** The largest factor by which the system's text size enlarges the text of a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
