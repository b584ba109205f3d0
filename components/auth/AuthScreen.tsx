import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { KeyboardAvoider } from '@/components/ui/screen/KeyboardAvoider';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Content on the gradient, below the card. */
  footer?: ReactNode;
}

/** The logo over the gradient, with one centered card. */
export function AuthScreen({ title, subtitle, children, footer }: AuthScreenProps) {
  return (
    <Hero isBand style={styles.background}>
      <StatusBar style="light" />
      <KeyboardAvoider style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="xs" align="center" style={styles.brand}>
              <Row>
                <Image aria-hidden source={require('@/assets/logo.png')} style={styles.logo} />
                <Text variant="title" allowFontScaling={false} style={styles.wordmark}>
                  Dinkwell
                </Text>
              </Row>
              <Text color="muted" align="center" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
                Pickleball leagues and tournaments
              </Text>
            </Column>
            <Card style={styles.card}>
              <Column gap="xs">
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                {subtitle ? <Text color="muted">{subtitle}</Text> : null}
              </Column>
              {children}
            </Card>
            {footer}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoider>
    </Hero>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, padding: 0 },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  brand: { marginBottom: spacing.sm },
  logo: { width: 56, height: 56 },
  wordmark: { fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.hero },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
});
