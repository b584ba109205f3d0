import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DISCARD_CHANGES_CONFIRMATION } from '@/constants/confirmations';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useConfirm } from '@/hooks/useConfirm';

import { Layer } from './Layer';
import { SheetContext, useIsTopSheet } from './sheetContexts';
import { SheetScrollView } from './SheetScrollView';
import { useDismissKey } from './useDismissKey';

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const TALL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string | null;
  /** The sheet's actions, below its content. */
  footer?: ReactNode;
  /** Fills the window and docks the footer, for content that is long or changes size. */
  isTall?: boolean;
  /** Set to false for content that handles vertical drags itself, such as a picker wheel. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  isTall = false,
  isContentDraggable = true,
  ...contentProps
}: SheetProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  const sheetRef = useRef<BottomSheet>(null);
  const backdropOpacity = useSharedValue(0);
  const isTopSheet = useIsTopSheet(isOpen);
  const confirm = useConfirm();
  const [sheetState] = useState(() => ({ editedInputIds: new Set<string>() }));

  async function dismissSheet() {
    const hasEdits = sheetState.editedInputIds.size > 0;
    if (!hasEdits || (await confirm(DISCARD_CHANGES_CONFIRMATION))) onClose();
    // A swipe has already moved the sheet off screen.
    else sheetRef.current?.snapToIndex(0);
  }

  useDismissKey(isTopSheet, dismissSheet);

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION_CONFIG));
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen, backdropOpacity]);

  return (
    <Layer isActive={isTopSheet}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity: backdropOpacity },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismissSheet}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the library exposes the whole sheet as one adjustable element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.xl}
        enablePanDownToClose
        // Over-drag adds padding below the sheet, which a browser can scroll into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={isContentDraggable}
        keyboardBehavior={isTall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        onClose={isOpen ? dismissSheet : undefined}
        style={[styles.sheet, { backgroundColor: colors.card, marginHorizontal: sideMargin }]}
      >
        <SheetContext value={sheetState}>
          <SheetContent {...contentProps} isTall={isTall} onClose={dismissSheet} />
        </SheetContext>
      </BottomSheet>
    </Layer>
  );
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetContent({
  title,
  subtitle,
  footer,
  isTall,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { colors } = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Column role="dialog" aria-modal aria-label={title} gap="none" isFlexible>
      <SheetScrollView>
        <Column style={[styles.content, { paddingBottom }]}>
          <Row align="flex-start" style={styles.header}>
            <Column gap="none" isFlexible style={styles.titles}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
          {footer && !isTall ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Column>
      </SheetScrollView>
      {footer && isTall ? (
        <Column gap="sm" style={[styles.dockedFooter, { paddingBottom, borderColor: colors.line }]}>
          <FontScaleLimit max={COMPACT_MAX_FONT_SCALE}>{footer}</FontScaleLimit>
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: { width: 36, height: 4, borderRadius: radii.full, opacity: 0.5 },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.sm },
  titles: { paddingTop: 10 },
  footer: { marginTop: spacing.xs },
  dockedFooter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
