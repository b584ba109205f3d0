import { StyleSheet, Text } from 'react-native';

/** A browser has no announcement API, so `message` goes into an invisible live region. */
export function ScoreAnnouncer({ message }: { message: string }) {
  return (
    <Text role="status" aria-label="Score" style={styles.invisible}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
