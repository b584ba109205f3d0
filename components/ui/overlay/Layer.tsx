import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInertProps } from '@/components/ui/getInertProps';

/** Fills the window. An inactive layer is hidden from screen readers and keyboard focus. */
export function Layer({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  return (
    <View {...getInertProps(!isActive)} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
});
