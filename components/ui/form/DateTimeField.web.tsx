import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { inputTextStyle } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';

import { FieldFrame } from './FieldFrame';
import type { DateTimeFieldProps } from './fieldTypes';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  ...labels
}: DateTimeFieldProps) {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = inputTextStyle.fontSize * useFontScale();
  const hasError = Boolean(labels.error);
  const boxStyle = useFieldBoxStyle({ hasError, isFocused });

  return (
    <FieldFrame {...labels}>
      <View style={boxStyle}>
        <input
          type={mode}
          aria-label={labels.label}
          aria-invalid={hasError}
          value={value ?? ''}
          min={minimumDate}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...inputStyle,
            fontSize,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  ...inputTextStyle,
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `${spacing.md}px ${FIELD_PADDING}px`,
  border: 'none',
  outline: 'none',
  background: 'none',
};
