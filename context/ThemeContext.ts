import { createContext } from 'react';

import { lightTheme } from '@/constants/theme';

export const ThemeContext = createContext(lightTheme);

/** True on a hero gradient, where neutral content is drawn in white. */
export const OnHeroContext = createContext(false);
