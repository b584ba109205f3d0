import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { useFontScale } from '@/hooks/useFontScale';

/** The width below which a date or a time is clipped, at the default font scale. */
const MIN_FIELD_WIDTH = 160;

export function FormSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

/** Places fields side by side, or stacks them where they would be too narrow. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
