import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/ui/theme';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  const wide = useIsWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar current={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
