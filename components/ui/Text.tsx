import { Children, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/constants/theme';
import { textStyles, type TextVariant } from '@/constants/typography';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useContentColor } from '@/hooks/useAppTheme';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

/** Text scales with the system setting up to this size, so display type stays on screen. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, children, ...textProps }: TextProps) {
  const isMutedByDefault = variant === 'secondary' || variant === 'caption';
  const textColor = useContentColor(color ?? (isMutedByDefault ? 'muted' : 'text'));
  const textStyle = variantStyles[variant];
  const maxScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / textStyle.fontSize,
  );

  return (
    <NativeText
      // Android applies the cap to the font size only, and keeps scaling the line height.
      allowFontScaling={maxScale > 1}
      maxFontSizeMultiplier={Math.max(1, maxScale)}
      {...textProps}
      style={[
        styles.base,
        textStyle,
        isNumeric(children) && styles.tabular,
        { color: textColor, textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? preventLineBreaks(children) : children}
    </NativeText>
  );
}

// Inter's tabular feature also widens hyphens and punctuation, which suits only bare figures.
function isNumeric(children: ReactNode): boolean {
  return Children.toArray(children).every(
    (child) => typeof child === 'number' || (typeof child === 'string' && !/[a-z]/i.test(child)),
  );
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  // A name in a right-to-left script must not realign the English text around it.
  base: { textAlign: 'left', writingDirection: 'ltr' },
  tabular: { fontVariant: ['tabular-nums'] },
});
