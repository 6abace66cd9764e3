import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/usePalette';

export function Meter({ label, value, max }: { label: string; value: number; max: number }): ReactElement {
  const { well, brass } = usePalette();
  const now = Math.min(value, max);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      style={[styles.track, { backgroundColor: well }]}
    >
      <View style={{ width: `${(now / max) * 100}%`, flex: 1, backgroundColor: brass }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4, overflow: 'hidden' } });
