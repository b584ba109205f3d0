import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { BottomBarContext } from './screenLayout';

interface TabScreenProps extends ScreenFrameProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  right?: ReactNode;
}

export function TabScreen({ title, eyebrow, right, ...frameProps }: TabScreenProps) {
  const header = (
    <Row gap="md" style={styles.header}>
      <Column gap="none" isFlexible>
        {eyebrow ? <Text variant="secondary">{eyebrow}</Text> : null}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {right ? (
        <Row style={styles.right}>
          <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>{right}</FontScaleLimit>
        </Row>
      ) : null}
    </Row>
  );

  return (
    <BottomBarContext value>
      <ScreenFrame {...frameProps} header={header} />
    </BottomBarContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT },
  right: { maxWidth: '52%' },
});
