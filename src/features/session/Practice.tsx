import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { cardById } from '@/core/catalogue/cards';
import type { SessionPlan } from '@/core/drills/plan';
import type { Round } from '@/core/session/types';
import { playCard, playEarPrompt } from '@/state/cardSound';
import type { RunningSession } from '@/state/runSession';
import { changeSettings, user } from '@/state/user';
import { Row } from '@/ui/controls/Boxes';
import { Button } from '@/ui/controls/Button';
import { Dialog } from '@/ui/controls/Dialog';
import { Meter } from '@/ui/controls/Meter';
import { Text } from '@/ui/controls/Text';
import { SPACE, useLayout } from '@/ui/theme/tokens';
import { usePalette } from '@/ui/theme/usePalette';

import { Dock } from './Dock';
import { LeadSheet } from './LeadSheet';
import { goHome } from './navigation';
import { Tutorial } from './Tutorial';

export interface PracticeProps {
  readonly session: RunningSession;
  readonly plan: SessionPlan;
  readonly round: Round;
}

export function Practice({ session, plan, round }: PracticeProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { ground } = usePalette();
  const { isShort, isTablet } = useLayout();
  const symbol = useRef<View>(null);
  const staff = useRef<View>(null);
  const stack = useRef<View>(null);
  const keys = useRef<View>(null);
  const progress = useRef<View>(null);
  const { queue, index, phase, pauses } = round;
  const { send } = session;
  const card = cardById(queue[index]?.exercise.id ?? '');
  const onScreen = (): void => send({ type: 'resumed', reason: 'disconnected' });

  const actions = (
    <Row style={!isShort && [styles.actions, isTablet && styles.roomy]}>
      {phase === 'revealed' ? (
        <>
          <Button grow icon="listen" label="Listen" onPress={() => playCard(card)} />
          <Button grow kind="primary" label="Next" onPress={() => send({ type: 'nextPressed' })} />
        </>
      ) : (
        <>
          {plan.ask === 'ear' && <Button grow label="Replay" onPress={() => playEarPrompt(card)} />}
          <Button grow label="Hint" onPress={() => send({ type: 'hintAsked' })} />
          <Button grow label="Skip" onPress={() => send({ type: 'skipped' })} />
        </>
      )}
    </Row>
  );

  return (
    <SafeAreaView role="main" style={[styles.screen, { backgroundColor: ground }]}>
      <Row style={styles.topBar}>
        <Button kind="icon" icon="close" label="Leave session" onPress={goHome} />
        <View ref={progress} collapsable={false} style={styles.progress}>
          <View style={styles.fill}>
            <Meter label="Session progress" value={round.results.length} max={queue.length} />
          </View>
          <Text kind="strong" maxFontSizeMultiplier={1.4}>{`${index + 1} of ${queue.length}`}</Text>
        </View>
        {isShort && actions}
        <Button
          kind="icon"
          icon="info"
          label="Replay tutorial"
          onPress={() => send({ type: 'paused', reason: 'tutorial' })}
        />
      </Row>
      <LeadSheet
        card={card}
        ask={plan.ask}
        round={round}
        view={session.view}
        symbolRef={symbol}
        staffRef={staff}
        stackRef={stack}
      />
      {!isShort && actions}
      <View ref={keys} collapsable={false}>
        <Dock session={session} card={card} round={round} />
      </View>
      {pauses.includes('disconnected') ? (
        <Dialog title="Paused" onClose={onScreen}>
          <Text role="alert">Keyboard disconnected — reconnect or switch to on-screen piano</Text>
          <Button kind="primary" label="Use on-screen piano" onPress={onScreen} />
        </Dialog>
      ) : (
        pauses.includes('tutorial') && (
          <Tutorial
            targets={{ symbol, staff, stack, keys, progress }}
            onDone={() => {
              if (!user.now.settings.tutorialSeen) changeSettings({ tutorialSeen: true });
              send({ type: 'resumed', reason: 'tutorial' });
            }}
          />
        )
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  topBar: { paddingHorizontal: SPACE.xs, paddingVertical: 2 },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  actions: { padding: SPACE.s, paddingBottom: 0 },
  roomy: { padding: SPACE.l, width: 480, alignSelf: 'center' },
});
