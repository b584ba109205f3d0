import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren } from 'react';
import type { ScrollView } from 'react-native';

import { ScrollIntoViewContext, useScrollIntoView } from '@/components/ui/screen/useScrollIntoView';

/** Scrolls a sheet's content, and reveals a field that is focused or has an error. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const { scrollIntoView, handleScroll } = useScrollIntoView(scrollRef);
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      keyboardShouldPersistTaps="handled"
    >
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </BottomSheetScrollView>
  );
}
