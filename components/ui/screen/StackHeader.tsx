import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { goBack } from '@/lib/navigation';

/** The header never scrolls, so larger text would leave little room for the content. */
const MAX_FONT_SCALE = 1.4;

export interface StackHeaderProps {
  title: string;
  subtitle?: string | null;
  right?: ReactNode;
  onBack?(): void;
}

export function StackHeader({ title, subtitle, right, onBack = goBack }: StackHeaderProps) {
  return (
    <Row gap="none" style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <Column gap="none" isFlexible>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
  );
}

const styles = StyleSheet.create({
  // Aligns the back glyph, rather than its touch target, with the page padding.
  header: { marginLeft: -spacing.md },
  right: { maxWidth: '50%', marginLeft: spacing.sm },
});
