import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useStore } from '@/state/createStore';
import { user } from '@/state/user';
import { useLayout } from '@/ui/theme/tokens';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const { welcomed } = useStore(user).settings;
  const isWelcoming = usePathname() === '/' && !welcomed;
  const tabBarPosition = useLayout().isWide ? 'left' : 'bottom';
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => !isWelcoming && <TabBar {...props} />}
    />
  );
}
