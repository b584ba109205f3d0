import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import type { Hue } from '@/constants/theme';
import { OnHeroContext } from '@/context/ThemeContext';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ActionBar } from './ActionBar';
import { KeyboardAvoider } from './KeyboardAvoider';
import { OfflineBanner } from './OfflineBanner';
import { usePagePadding, useScrollContentPadding } from './screenLayout';
import { StackHeader } from './StackHeader';

const CONTENT_OVERLAP = 28;

interface HeroScreenProps {
  /** Shown in the top bar once the hero has scrolled under it. */
  title: string;
  hero: ReactNode;
  hue?: Hue;
  right?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen that opens with a full-bleed gradient, which its content overlaps. */
export function HeroScreen({
  title,
  hero,
  hue = 'blue',
  right,
  footer,
  children,
}: HeroScreenProps) {
  const { colors, gradients } = useAppTheme();
  const isFocused = useIsFocused();
  const pagePadding = usePagePadding();
  const contentPadding = useScrollContentPadding(Boolean(footer));
  const barPaddingTop = useSafeAreaInsets().top + spacing.sm;
  const heroPaddingTop = barPaddingTop + MIN_TOUCH_SIZE + spacing.sm;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <KeyboardAvoider style={[styles.screen, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style="light" />}
      <View
        style={[
          styles.bar,
          pagePadding,
          { paddingTop: barPaddingTop },
          isScrolled && { backgroundColor: gradients[hue][0] },
        ]}
      >
        <OnHeroContext value>
          <StackHeader title={isScrolled ? title : ''} right={right} />
        </OnHeroContext>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
      >
        <Hero hue={hue} isBand style={[styles.hero, pagePadding, { paddingTop: heroPaddingTop }]}>
          <OfflineBanner />
          {hero}
        </Hero>
        <Column style={[contentPadding, styles.content]}>{children}</Column>
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, paddingBottom: spacing.xs },
  hero: { paddingBottom: CONTENT_OVERLAP + spacing.lg },
  content: { marginTop: -CONTENT_OVERLAP, paddingTop: 0 },
});
