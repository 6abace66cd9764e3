import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/core/catalogue/types';
import type { Round } from '@/core/session/types';
import { useStore } from '@/state/createStore';
import { heldKeys, keyboard } from '@/state/keyboard';
import type { RunningSession } from '@/state/runSession';
import { soundKey } from '@/state/sound';
import { Measured, Row } from '@/ui/controls/Boxes';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { Text } from '@/ui/controls/Text';
import { WHITE_KEYS, windowFor } from '@/ui/piano/geometry';
import { HeldKeys } from '@/ui/piano/HeldKeys';
import { PlayablePiano } from '@/ui/piano/PlayablePiano';
import { SPACE, useLayout } from '@/ui/theme/tokens';

const WHITES_IN_OCTAVE = 7;

export function Dock({
  session,
  card,
  round,
}: {
  session: RunningSession;
  card: Card;
  round: Round;
}): ReactElement {
  const { connection } = useStore(keyboard);
  const marked = round.phase === 'revealed' ? card.targetNotes : card.targetNotes.slice(0, round.hints);
  if (connection.status !== 'connected')
    return <ScreenPiano session={session} card={card} round={round} marked={marked} />;
  return (
    <View style={styles.dock}>
      <Row style={styles.chip}>
        <Icon name="keys" color="right" size={18} />
        <Text kind="small" numberOfLines={1}>{`${connection.device.name} connected`}</Text>
      </Row>
      <HeldKeys lights={heldKeys} marked={marked} />
    </View>
  );
}

function ScreenPiano({
  session,
  card,
  round,
  marked,
}: {
  session: RunningSession;
  card: Card;
  round: Round;
  marked: readonly number[];
}): ReactElement {
  const { width, height, isWide } = useLayout();
  // A new card, or a new mark to see, brings the piano back to the voicing.
  const moment = `${round.index} ${marked.length}`;
  const [moved, setMoved] = useState({ moment, first: windowFor(card.targetNotes).first });
  const window = useMemo(() => {
    const usual = windowFor(card.targetNotes);
    return moved.moment === moment ? { ...usual, first: moved.first } : usual;
  }, [card, moved, moment]);
  const onTap = useCallback((note: number) => session.send({ type: 'keyTapped', note }), [session]);
  const move = (octaves: number) => () =>
    setMoved({
      moment,
      first: Math.max(0, Math.min(WHITE_KEYS - window.whites, window.first + octaves * WHITES_IN_OCTAVE)),
    });

  const pianoHeight = Math.round(Math.min(width * 0.42, height * (isWide && height < 500 ? 0.28 : 0.21)));
  return (
    <Row style={[styles.dock, styles.flush]}>
      {isWide && <Button kind="icon" icon="left" label="Octave down" onPress={move(-1)} />}
      <Measured style={{ flex: 1, height: pianoHeight }}>
        {(pianoWidth) => (
          <PlayablePiano
            width={pianoWidth}
            height={pianoHeight}
            window={window}
            lights={session.latched}
            marked={marked}
            onTap={onTap}
            onSound={soundKey}
          />
        )}
      </Measured>
      {isWide && <Button kind="icon" icon="right" label="Octave up" onPress={move(1)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  dock: { marginTop: SPACE.s, gap: SPACE.xs },
  flush: { gap: 0 },
  chip: { justifyContent: 'center', paddingHorizontal: SPACE.l },
});
