import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SheetContext } from '@/components/ui/overlay/sheetContexts';
import { spacing } from '@/constants/layout';
import { inputTextStyle, MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The sheet's input lifts the sheet above a phone's keyboard. It calls an API that browsers lack.
const SheetInput = (
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput
) as ComponentType<BareInputProps>;

/** A themed text input without a box. The enclosing box shows the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const { colors } = useAppTheme();
  const Input = useContext(SheetContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
