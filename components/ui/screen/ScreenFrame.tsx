import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ActionBar } from './ActionBar';
import { KeyboardAvoider } from './KeyboardAvoider';
import { OfflineBanner } from './OfflineBanner';
import { ScreenBody } from './ScreenBody';
import {
  BottomBarContext,
  FullWidthContext,
  PaddedContentContext,
  usePagePadding,
} from './screenLayout';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Fixed content below the title, such as tabs or filters. */
  subHeader?: ReactNode;
  /** Content of the docked action bar. */
  footer?: ReactNode;
  /** If false, `children` fill the screen without padding and do their own scrolling. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
  hasOfflineBanner?: boolean;
}

/** The layout that tab screens and stack screens share. */
export function ScreenFrame({
  header,
  subHeader,
  footer,
  isScrollable = true,
  isFullWidth = false,
  hasOfflineBanner = true,
  children,
}: ScreenFrameProps & { header: ReactNode }) {
  const { colors } = useAppTheme();
  const hasBottomBar = useContext(BottomBarContext) || Boolean(footer);

  return (
    <FullWidthContext value={isFullWidth}>
      <KeyboardAvoider style={[styles.fill, { backgroundColor: colors.page }]}>
        <HeaderArea>
          {header}
          {hasOfflineBanner && <OfflineBanner />}
          {subHeader}
        </HeaderArea>
        <BottomBarContext value={hasBottomBar}>
          <PaddedContentContext value={false}>
            <View style={styles.fill}>
              {isScrollable ? <ScreenBody>{children}</ScreenBody> : children}
            </View>
          </PaddedContentContext>
        </BottomBarContext>
        <ActionBar>{footer}</ActionBar>
      </KeyboardAvoider>
    </FullWidthContext>
  );
}

function HeaderArea({ children }: PropsWithChildren) {
  const pagePadding = usePagePadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <Column gap="sm" style={[styles.header, pagePadding, { paddingTop }]}>
      <FontScaleLimit max={COMPACT_MAX_FONT_SCALE}>{children}</FontScaleLimit>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.sm },
});
