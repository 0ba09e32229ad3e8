import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsSignedIn } from '@/platform/sign-in-state';
import { useIsWide } from '@/ui/theme';
import { TabBar } from './tab-bar';

/** On a laptop the tabs stand beside every page. A sub-page keeps the tab that led to it marked. */
export function SideRail(): ReactNode {
  const [, group, name = 'index'] = useSegments() as string[];
  const onTab = group === '(tabs)';
  const [current, setCurrent] = useState<string>();
  if (onTab && name !== current) setCurrent(name);
  const [wide, signedIn] = [useIsWide(), useIsSignedIn()];
  return wide && signedIn && <TabBar current={current} overTabs={!onTab} />;
}
