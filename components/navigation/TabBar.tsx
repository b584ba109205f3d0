import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { centeredColumn, radii, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors, tones } = useAppTheme();

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
    const isFocused = index === state.index;
    const colorName = isFocused ? 'primary' : 'muted';

    function selectTab() {
      // useScrollToTop listens for this event.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        label={title}
        aria-selected={isFocused}
        onPress={selectTab}
        style={styles.tab}
      >
        <View
          collapsable={false}
          style={[styles.iconPill, isFocused && { backgroundColor: tones.info.background }]}
        >
          {tabBarIcon?.({ focused: isFocused, color: colors[colorName], size: 24 })}
        </View>
        <Text variant="chip" color={colorName} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <Row role="tablist" gap="none" style={centeredColumn}>
        {tabs}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  iconPill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
