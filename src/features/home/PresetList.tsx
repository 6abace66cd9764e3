import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { sessionLength } from '@/core/drills/drill';
import { BUILT_IN_PRESETS, drillOf, type Preset } from '@/core/drills/presets';
import { useStore } from '@/state/createStore';
import { deletePreset, savePreset } from '@/state/presets';
import { pathOfSession, startSession } from '@/state/startSession';
import { user } from '@/state/user';
import { Panel, Row } from '@/ui/controls/Boxes';
import { Button } from '@/ui/controls/Button';
import { Dialog } from '@/ui/controls/Dialog';
import { ListRow } from '@/ui/controls/ListRow';
import { Text } from '@/ui/controls/Text';
import { ORDERING_NAMES } from '@/ui/drillWords';
import { counted } from '@/ui/format';
import { NameDialog } from '@/ui/NameDialog';

export function PresetList(): ReactElement {
  const { presets } = useStore(user);
  const [chosen, setChosen] = useState<Preset>();
  return (
    <Panel>
      <Row spread wrap>
        <Text kind="heading">Presets</Text>
        <Button icon="plus" label="Custom" onPress={() => router.push('/builder')} />
      </Row>
      {[...BUILT_IN_PRESETS, ...presets].map((preset) => (
        <ListRow
          key={preset.id}
          title={preset.name}
          detail={`${counted(sessionLength(preset), 'card')} · ${counted(preset.keys.length, 'key')} · ${ORDERING_NAMES[preset.ordering]}`}
          onPress={() =>
            router.push(
              pathOfSession(startSession({ kind: 'drill', drill: drillOf(preset), presetId: preset.id })),
            )
          }
        >
          <Button
            kind="icon"
            icon="more"
            label={`Options for ${preset.name}`}
            onPress={() => setChosen(preset)}
          />
        </ListRow>
      ))}
      {chosen && <PresetOptions preset={chosen} onClose={() => setChosen(undefined)} />}
    </Panel>
  );
}

function PresetOptions({ preset, onClose }: { preset: Preset; onClose: () => void }): ReactElement {
  const [asking, setAsking] = useState<'name' | 'delete'>();
  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };
  if (asking === 'name') {
    return (
      <NameDialog
        name={preset.name}
        onSave={(name) => closeAnd(() => savePreset(name, preset, preset))()}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={asking ? `Delete “${preset.name}”?` : preset.name} onClose={onClose}>
      {asking ? (
        <>
          <Text>Your progress on its cards is kept.</Text>
          <Button kind="danger" label="Delete preset" onPress={closeAnd(() => deletePreset(preset.id))} />
        </>
      ) : (
        <>
          <Button label="Duplicate" onPress={closeAnd(() => savePreset(preset.name, preset))} />
          {!preset.builtIn && (
            <>
              <Button label="Edit" onPress={closeAnd(() => router.push(`/builder?preset=${preset.id}`))} />
              <Button label="Rename" onPress={() => setAsking('name')} />
              <Button kind="danger" label="Delete" onPress={() => setAsking('delete')} />
            </>
          )}
        </>
      )}
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
