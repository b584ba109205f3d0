import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { lightTheme } from '@/constants/theme';

/** Shown in place of the app, so it uses no provider, store or bundled font. */
export function ConfigurationErrorScreen({ missingNames }: { missingNames: string[] }) {
  return (
    <View style={styles.page}>
      <Text role="heading" style={styles.title}>
        This build has no Firebase project
      </Text>
      <Text selectable style={styles.message}>
        Set these environment variables and build again:{'\n\n'}
        {missingNames.join('\n')}
      </Text>
    </View>
  );
}

const { page, text } = lightTheme.colors;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: page,
  },
  title: { fontSize: 22, fontWeight: '800', color: text },
  message: { fontSize: 15, lineHeight: 22, color: text },
});
