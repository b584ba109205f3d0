import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useContentColor } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';

const DEFAULT_SIZE = 20;

/** The size of an inline icon relative to an enlarged line. The rest is left to the text. */
const ENLARGED_SIZE_RATIO = 0.75;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved theme color. Overrides `color`. */
  tint?: string;
  style?: TextStyle;
}

/** A decorative glyph. The surrounding control or text carries the meaning. */
export function Icon({ name, size = DEFAULT_SIZE, color = 'text', tint, style }: IconProps) {
  const contentColor = useContentColor(color);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? contentColor}
      style={style}
    />
  );
}

/** An icon beside text. It grows with the text size, and stays centered on the first line. */
export function InlineIcon({ size = DEFAULT_SIZE, ...iconProps }: Omit<IconProps, 'style'>) {
  const lineHeight = size * useFontScale();
  const scaledSize = Math.max(size, lineHeight * ENLARGED_SIZE_RATIO);
  return (
    <Icon
      {...iconProps}
      size={scaledSize}
      style={{ marginVertical: (lineHeight - scaledSize) / 2 }}
    />
  );
}
