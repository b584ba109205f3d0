import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLatestRef } from '@/hooks/useLatestRef';

/**
 * FlashList's cell, which always reports its layout to the latest `onLayout`. A browser calls the
 * handler that it read a timer earlier, and FlashList throws if the list has since lost that index.
 */
export function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }) {
  const onLayoutRef = useLatestRef(onLayout);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
