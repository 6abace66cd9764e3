import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Figure({
  value,
  label,
  testID,
}: {
  value: string | number;
  label: string;
  testID?: string;
}): ReactElement {
  return (
    <View style={{ flexGrow: 1 }}>
      <Text kind="figure" testID={testID}>
        {value.toLocaleString('en-US')}
      </Text>
      <Text kind="small">{label}</Text>
    </View>
  );
}
