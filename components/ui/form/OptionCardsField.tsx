import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, radii, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FieldFrame } from './FieldFrame';
import type { FieldOption, FieldProps, OptionValue } from './fieldTypes';

export interface CardOption<Value> extends FieldOption<Value> {
  description?: string;
  icon?: IconName;
  trailingText?: string;
  isDisabled?: boolean;
}

interface OptionCardsFieldProps<Value> extends FieldProps<Value | null, Value> {
  options: readonly CardOption<Value>[];
  isLabelHidden?: boolean;
}

export function OptionCardsField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...frameProps
}: OptionCardsFieldProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <Column role="radiogroup" aria-label={frameProps.label} gap="sm">
        {options.map((option) => (
          <OptionCard
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

interface OptionCardProps {
  option: CardOption<OptionValue>;
  isSelected: boolean;
  onPress(): void;
}

function OptionCard({ option, isSelected, onPress }: OptionCardProps) {
  const { colors, shadows } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={option.isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.line, boxShadow: shadows.card },
        isSelected && [styles.selected, { borderColor: colors.primary }],
        option.isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{option.label}</Text>
        {option.description ? <Text variant="secondary">{option.description}</Text> : null}
      </Column>
      {option.trailingText ? <Text variant="value">{option.trailingText}</Text> : null}
      {option.icon && <IconTile icon={option.icon} tone={isSelected ? 'info' : 'neutral'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // The padding shrinks as the border grows, so the content does not move.
  selected: { padding: 13, borderWidth: 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
