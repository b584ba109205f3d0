import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button, type ButtonAction } from './Button';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A line of guidance below the title. */
  hint?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, hint, action }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  const hasInlineAction = action !== undefined && !isLargeText;
  return (
    <Column
      gap="none"
      style={[
        styles.header,
        hasInlineAction && styles.withInlineAction,
        hasInlineAction && !hint && styles.withoutHint,
      ]}
    >
      <Row gap="lg" rowGap="none" isWrapping={isLargeText}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={isLargeText ? styles.wrappingTitle : styles.title}
        >
          {title}
        </Text>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={[styles.action, hasInlineAction && styles.inlineAction]}
          />
        )}
      </Row>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  // These margins cancel the button's touch padding, so that an action adds no height or indent.
  withInlineAction: { marginTop: -6 },
  withoutHint: { marginBottom: -10 },
  action: { marginHorizontal: -spacing.sm },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  inlineAction: { maxWidth: '50%' },
});
