import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutRectangle, type ScrollView } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipTabs<Value extends string>({ tabs, value, onChange }: ChipTabsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const viewportWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = centersByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - viewportWidth / 2) });
  }, [selectedCenter, viewportWidth]);

  function recordCenter(tabValue: Value, { x, width }: LayoutRectangle) {
    setCentersByValue((centers) => ({ ...centers, [tabValue]: x + width / 2 }));
  }

  return (
    <ChipRow ref={scrollRef} role="tablist">
      {tabs.map((tab) => (
        <Chip
          key={tab.value}
          role="tab"
          label={tab.label}
          count={tab.count}
          isSelected={tab.value === value}
          onPress={() => onChange(tab.value)}
          onLayout={({ nativeEvent }) => recordCenter(tab.value, nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
