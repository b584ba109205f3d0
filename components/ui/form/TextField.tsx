import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useSheetEditTracking } from '@/components/ui/overlay/sheetContexts';
import { spacing } from '@/constants/layout';
import { useFontScale } from '@/hooks/useFontScale';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldTypes';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

const MULTILINE_MIN_HEIGHT = 112;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  username: { ...VERBATIM, autoComplete: 'off' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldProps<string>, Omit<BareInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Selects the keyboard, capitalization and autofill. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  icon?: IconName;
  isDisabled?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  onChange,
  kind = 'text',
  icon,
  isDisabled = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = Boolean(error);
  const boxStyle = useFieldBoxStyle({ hasError, isFocused, isDisabled });
  const isPassword = kind === 'password' || kind === 'newPassword';
  const multilineHeight = MULTILINE_MIN_HEIGHT * useFontScale();
  useSheetEditTracking(inputProps.value);

  return (
    <FieldFrame label={label} error={error} hint={hint} isEditing={isFocused}>
      <View style={[boxStyle, icon && styles.boxWithIcon, isPassword && styles.boxWithButton]}>
        {icon && <Icon name={icon} color="muted" />}
        <BareInput
          aria-label={label}
          aria-invalid={hasError}
          accessibilityHint={error ?? hint ?? undefined}
          readOnly={isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
            style,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithIcon: { paddingLeft: spacing.md },
  boxWithButton: { paddingRight: spacing.xs },
  input: { paddingHorizontal: FIELD_PADDING },
  inputAfterIcon: { paddingLeft: 6 },
  multiline: { maxHeight: 240, textAlignVertical: 'top' },
});
