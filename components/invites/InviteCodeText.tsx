import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

export function InviteCodeText({ inviteCode, color }: { inviteCode: string; color?: ColorName }) {
  return (
    <Text variant="score" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
      {inviteCode}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
