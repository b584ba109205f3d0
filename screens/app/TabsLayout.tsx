import { Tabs } from 'expo-router';

import { FocusedStoreProvider } from '@/components/navigation/FocusedStoreProvider';
import { TabBar } from '@/components/navigation/TabBar';
import { Icon } from '@/components/ui/Icon';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'discover', title: 'Discover', icon: 'compass' },
  { name: 'scores', title: 'Scores', icon: 'scoreboard' },
  { name: 'organize', title: 'Organize', icon: 'clipboard-list' },
  { name: 'profile', title: 'Profile', icon: 'account-circle' },
] as const;

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, color, size }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tint={color} size={size} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
