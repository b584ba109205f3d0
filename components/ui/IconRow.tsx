import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Row } from './Flex';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';

interface IconRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconRow({ icon, text, color = 'muted' }: IconRowProps) {
  return (
    <Row align="flex-start">
      <InlineIcon name={icon} size={18} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
