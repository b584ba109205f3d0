import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button, type ButtonAction } from './Button';
import { Row } from './Flex';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ButtonAction }) {
  return (
    <Row style={action ? styles.withAction : styles.plain}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: spacing.xs },
  // Cancels the button's touch padding, so that both forms occupy the same height.
  withAction: { marginTop: -6, marginBottom: -10, marginRight: -spacing.sm },
  title: { flex: 1 },
  action: { maxWidth: '50%' },
});
