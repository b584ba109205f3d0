import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { FieldFrame } from './FieldFrame';
import type { FieldLabels } from './fieldTypes';

/** Puts a label and its hint beside a compact control, and the error below both. */
export function InlineFieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }) {
  return (
    <FieldFrame label={label} error={error} isLabelHidden>
      <Row gap="md" style={styles.row}>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Column>
        {children}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 },
});
