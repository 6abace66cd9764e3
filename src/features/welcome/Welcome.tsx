import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { listenToKeyboard } from '@/state/keyboard';
import { changeSettings } from '@/state/user';
import { Panel, Screen } from '@/ui/controls/Boxes';
import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/controls/Text';
import { ChordSymbol } from '@/ui/notation/ChordSymbol';

function connectKeyboard(): void {
  changeSettings({ welcomed: true });
  listenToKeyboard();
  router.push('/input');
}

export function Welcome({ notices }: { notices: ReactNode }): ReactElement {
  return (
    <Screen title="Jazz Piano Practice" narrow>
      {notices}
      <Panel>
        <ChordSymbol symbol="G7b9b13" style={{ height: 96 }} />
        <Text centred>See a chord, play it, and hear exactly what was wrong, until your hands know it.</Text>
        <Button
          kind="primary"
          icon="keys"
          label="Connect MIDI keyboard"
          testID="welcome-midi"
          onPress={connectKeyboard}
        />
        <Button
          label="Use on-screen piano"
          testID="welcome-screen"
          onPress={() => changeSettings({ welcomed: true })}
        />
      </Panel>
      <Text kind="small" centred>
        No account. Your practice stays on this device.
      </Text>
    </Screen>
  );
}
