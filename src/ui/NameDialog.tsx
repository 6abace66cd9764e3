import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { nameProblem } from '@/core/drills/presets';

import { Row } from './controls/Boxes';
import { Button } from './controls/Button';
import { Dialog } from './controls/Dialog';
import { Text } from './controls/Text';
import { FONTS, RADIUS, SPACE, TARGET } from './theme/tokens';
import { usePalette } from './theme/usePalette';

export function NameDialog({
  name,
  onSave,
  onClose,
}: {
  name: string;
  onSave: (name: string) => void;
  onClose: () => void;
}): ReactElement {
  const { ink, outline } = usePalette();
  const [typed, setTyped] = useState(name);
  const [hasTried, setHasTried] = useState(false);
  const problem = nameProblem(typed);
  const save = (): void => (problem ? setHasTried(true) : onSave(typed));
  return (
    <Dialog title="Preset name" onClose={onClose}>
      <TextInput
        autoFocus
        aria-label="Name"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        returnKeyType="done"
        style={[styles.field, { color: ink, borderColor: outline }]}
      />
      {hasTried && problem && (
        <Text role="alert" color="wrong">
          {problem}
        </Text>
      )}
      <Row>
        <Button grow label="Cancel" onPress={onClose} />
        <Button grow kind="primary" label="Save" onPress={save} />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.text,
    fontSize: 16,
  },
});
