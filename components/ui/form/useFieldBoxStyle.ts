import type { ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

export const FIELD_PADDING = 14;

interface FieldBoxState {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}

/** The outlined box that every input, select and picker field shares. */
export function useFieldBoxStyle({ hasError, isFocused, isDisabled }: FieldBoxState): ViewStyle {
  const { colors } = useAppTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.danger : validColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radii.row,
    borderColor: isDisabled ? colors.line : borderColor,
    backgroundColor: isDisabled ? colors.field : colors.card,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
