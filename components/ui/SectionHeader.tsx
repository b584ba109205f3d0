import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button, type ButtonAction } from './Button';
import { Row } from './Flex';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ButtonAction }) {
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping={isLargeText} style={action && !isLargeText ? styles.withAction : styles.plain}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={isLargeText ? styles.wrappingTitle : styles.title}
      >
        {title}
      </Text>
      {action && (
        <Button {...action} variant="text" size="small" style={!isLargeText && styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: spacing.xs },
  // Cancels the button's touch padding, so that both forms occupy the same height.
  withAction: { marginTop: -6, marginBottom: -10, marginRight: -spacing.sm },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  action: { maxWidth: '50%' },
});
