import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/useAppTheme';

import { usePagePadding } from './screenLayout';

/** A screen without a header that holds a single message. It needs no navigator. */
export function CenteredScreen({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const pagePadding = usePagePadding();
  return (
    <SafeAreaView
      edges={['top', 'bottom']}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      <ScrollView contentContainerStyle={[styles.content, pagePadding]}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
