import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { radii, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldTypes';

interface SearchFieldProps
  extends
    FieldProps<string>,
    Omit<BareInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
}

export function SearchField({
  label,
  error,
  hint,
  value,
  onChange,
  icon = 'magnify',
  ...inputProps
}: SearchFieldProps) {
  const { colors, tones } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const backgroundColor = tones.neutral.background;
  const borderColor = isFocused ? colors.primary : backgroundColor;

  return (
    <FieldFrame label={label} error={error} hint={hint} isLabelHidden>
      <Row style={[styles.box, { backgroundColor, borderColor }]}>
        <Icon name={icon} color="muted" />
        <BareInput
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {value !== '' && <IconButton icon="close" label="Clear" onPress={() => onChange('')} />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingLeft: spacing.md, borderWidth: 2, borderRadius: radii.row },
});
