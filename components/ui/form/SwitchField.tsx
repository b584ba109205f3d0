import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { getInertProps } from '@/components/ui/getInertProps';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { FieldProps } from './fieldTypes';
import { InlineFieldFrame } from './InlineFieldFrame';

interface SwitchFieldProps extends FieldProps<boolean> {
  isDisabled?: boolean;
}

/** The platform's switch is smaller than a touch target, so a control over the whole row acts. */
export function SwitchField({ value, onChange, isDisabled, ...labels }: SwitchFieldProps) {
  const { colors } = useAppTheme();
  return (
    <InlineFieldFrame {...labels}>
      <View {...getInertProps(true)} style={[styles.indicator, isDisabled && styles.disabled]}>
        <Switch value={value} color={colors.primary} />
      </View>
      <Touchable
        role="switch"
        label={labels.label}
        aria-checked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[StyleSheet.absoluteFill, styles.control]}
      />
    </InlineFieldFrame>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
  control: { marginHorizontal: -6, borderRadius: radii.row },
});
