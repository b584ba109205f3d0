import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

import { Button, type ButtonAction } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action || secondaryAction) && (
        <Column gap="sm" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="outline" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%' },
});
