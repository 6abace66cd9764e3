import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useStore } from '@/state/createStore';
import { saving } from '@/state/user';
import { FONT_FILES } from '@/ui/theme/tokens';
import { usePalette } from '@/ui/theme/usePalette';

const SHEET = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function AppStack(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { status } = useStore(saving);
  const { ground } = usePalette();
  if (status === 'loading' || !(hasFonts || fontError)) return null;
  return (
    <>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="builder" options={SHEET} />
        <Stack.Screen name="cards" options={SHEET} />
      </Stack>
    </>
  );
}
