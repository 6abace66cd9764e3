import type { View } from 'react-native';

export function setLit(light: View, isLit: boolean): void {
  light.setNativeProps({ opacity: Number(isLit) });
}
