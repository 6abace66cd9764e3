import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KeyLights } from '@/core/capture/keyLights';

import { Keys } from './Keys';

export function HeldKeys({
  lights,
  marked = [],
}: {
  lights: KeyLights;
  marked?: readonly number[];
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="The keys that you are holding"
      style={{ width: '100%', aspectRatio: 8 }}
    >
      <Keys lights={lights} marked={marked} />
    </View>
  );
}
