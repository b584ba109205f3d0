import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 18;

interface IconRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconRow({ icon, text, color = 'muted' }: IconRowProps) {
  const iconSize = ICON_SIZE * useFontScale();
  return (
    <Row align="flex-start">
      <Icon name={icon} size={iconSize} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
