import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { inputTextStyle } from '@/constants/typography';

import { FieldFrame } from './FieldFrame';
import type { FieldLabels } from './fieldTypes';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

export interface FieldButtonProps extends FieldLabels {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
  isDisabled?: boolean;
}

/** A field that opens a picker. */
export function FieldButton({
  valueText,
  placeholder,
  icon,
  onPress,
  isDisabled,
  ...labels
}: FieldButtonProps) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(labels.error), isDisabled });
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...labels}>
      <Touchable
        label={`${labels.label}, ${text}`}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[boxStyle, styles.button]}
      >
        <Text color={valueText === null ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingHorizontal: FIELD_PADDING, paddingVertical: spacing.md },
  text: { ...inputTextStyle, flex: 1 },
});
