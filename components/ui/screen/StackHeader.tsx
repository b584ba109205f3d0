import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';
import { goBack } from '@/lib/navigation';

export interface StackHeaderProps {
  title: string;
  subtitle?: string | null;
  right?: ReactNode;
  onBack?(): void;
}

export function StackHeader({ title, subtitle, right, onBack = goBack }: StackHeaderProps) {
  return (
    <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
      <Row gap="none" style={styles.header}>
        <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        <Column gap="none" isFlexible>
          {title ? (
            <Text role="heading" variant="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {right ? (
          <Row gap="xs" style={styles.right}>
            {right}
          </Row>
        ) : null}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  // Aligns the back glyph, rather than its touch target, with the page padding.
  header: { marginLeft: -spacing.md },
  right: { maxWidth: '50%', marginLeft: spacing.sm },
});
