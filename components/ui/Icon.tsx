import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/theme';
import { useContentColor } from '@/hooks/useAppTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved theme color. Overrides `color`. */
  tint?: string;
}

/** A decorative glyph. The surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const contentColor = useContentColor(color);
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? contentColor} />
  );
}
