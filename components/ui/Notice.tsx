import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Button, type ButtonAction } from './Button';
import { Column, Row } from './Flex';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  ball: 'star-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const { colors, tones } = useAppTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? undefined : 'polite'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <InlineIcon name={icon ?? ICONS_BY_TONE[tone]} tint={foreground} />
      <Column gap="xs" isFlexible>
        {title ? (
          <Text variant="bodyStrong" style={{ color: foreground }}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" style={{ color: foreground }}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="outline"
            size="small"
            style={[styles.action, { backgroundColor: colors.card }]}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.row },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, borderWidth: 0 },
});
