import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { progressOf } from '@/core/progress/cardTable';
import { loggedErrors, report } from '@/state/errorLog';
import { heldKeys, listenToKeyboard } from '@/state/keyboard';
import { startApp } from '@/state/startApp';
import { changeSettings, user } from '@/state/user';

import { memoryStorage } from '../../../test/memoryStorage';
import { createMidiStandIn, device } from '../../../test/midiStandIn';
import { notes } from '../../../test/notes';
import { SessionRoute } from './SessionRoute';

const C = 'major-triad-root:0';
const G7 = 'dom7b9b13-drop2:7';
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
let stopApp = () => {};
afterEach(() => stopApp());

async function practise(cards) {
  jest.useFakeTimers();
  const midi = createMidiStandIn([device('Stage Piano')]);
  const world = { isFull: false, renders: 0, ids: 0, records: new Map(), foreground: new Set() };
  const platform = {
    appVersion: '1.2.3',
    clock: { now: () => Date.now(), elapsed: () => Date.now() },
    storage: memoryStorage(world.records, () => {
      if (world.isFull) throw new Error('full');
    }),
    midi: midi.input,
    sound: Object.fromEntries(
      ['prepare', 'setVolume', 'keyDown', 'keyUp', 'play', 'silence'].map((name) => [name, jest.fn()]),
    ),
    newId: () => `id${(world.ids += 1)}`,
    newSeed: () => 1,
    toast: jest.fn(),
    feel: jest.fn(),
    onForegroundChange: (listener) => (
      world.foreground.add(listener),
      () => world.foreground.delete(listener)
    ),
  };
  stopApp = startApp(platform);
  changeSettings({ tutorialSeen: true });
  listenToKeyboard();
  await pass(0);
  const Session = () => (
    <Profiler id="session" onRender={() => (world.renders += 1)}>
      <SessionRoute />
    </Profiler>
  );
  renderRouter({ index: () => null, session: Session }, { initialUrl: `/session?cards=${cards}` });
  await pass(0);

  const replay = async (script) => void (await act(async () => midi.replay(script)));
  const keys = (type, names) => notes(names).map((note) => ({ type, note, velocity: 80 }));
  const setForeground = (isIn) => act(async () => world.foreground.forEach((listener) => listener(isIn)));
  return {
    world,
    platform,
    replay,
    press: (names) => replay(keys('noteOn', names)),
    play: (names) => replay([...keys('noteOn', names), ...keys('noteOff', names)]),
    away: async (minutes) =>
      void (await setForeground(false), await pass(minutes * 60_000), await setForeground(true)),
  };
}

test('a right chord turns green, sounds, and moves on; a wrong one is shown beside the target', async () => {
  const { play, platform } = await practise(`${C},${G7}`);
  expect(screen.getByLabelText('Grand staff, notes hidden')).toBeTruthy();
  await play('C5 E5 G5');
  expect(screen.getByTestId('verdict-correct')).toBeTruthy();
  expect(platform.sound.play.mock.lastCall[0].map((strike) => strike.note)).toEqual(notes('C4 E4 G4'));
  await pass(800);
  await play('F3 B3 Eb4 Ab4');
  expect(screen.getByTestId('explanation')).toHaveTextContent(/wrong order/);
  expect(screen.getByLabelText(/^Target: B 2, F 3.*Played: F 3, B 3/)).toBeTruthy();
});

test('three misses reveal the card, it comes back, and the summary repeats it', async () => {
  const { play } = await practise(C);
  for (let miss = 0; miss < 3; miss += 1) await play('D4');
  expect(screen.getByLabelText('Listen')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Next'));
  await pass(0);
  await play('C4 E4 G4');
  await pass(800);
  expect(screen.getByText('50%')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Repeat missed'));
  expect(await screen.findByText('1 of 1')).toBeTruthy();
});

test('held notes are lit without a render', async () => {
  const { press, world } = await practise(C);
  const before = world.renders;
  await press('C4 E4');
  expect([[...heldKeys.lit()], world.renders]).toEqual([notes('C4 E4'), before]);
});

test('unplugging pauses and clears held keys; plugging in resumes with no attempt lost', async () => {
  const { press, play, replay } = await practise(C);
  await press('D4');
  await replay([{ type: 'devices', list: [] }]);
  await pass(1000);
  expect(screen.getByText(/^Keyboard disconnected/)).toBeTruthy();
  expect(heldKeys.lit().size).toBe(0);
  await replay([{ type: 'devices', list: [device('Stage Piano', 'new id')] }]);
  await play('C4 E4 G4');
  expect(progressOf(user.now.history.cards, C).correct).toBe(1);
});

test('29 minutes away resumes; 31 abandons the session and keeps its answers', async () => {
  const { play, away } = await practise(`${C},${G7}`);
  await play('C4 E4 G4');
  await away(29);
  expect(screen.getByText('2 of 2')).toBeTruthy();
  await away(31);
  expect(screen.getByText('Session over')).toBeTruthy();
  expect(user.now.history.days).toMatchObject([{ sessions: 0, attempts: 1 }]);
});

test('a failed write shows one toast, practice goes on, and the answers are saved later', async () => {
  const { play, world, platform } = await practise(`${C},${C}`);
  const saved = () =>
    [...world.records].filter(([key, text]) => key.startsWith('practice/') && text.includes('answered'))
      .length;
  world.isFull = true;
  for (let card = 0; card < 2; card += 1) {
    await play('C4 E4 G4');
    await pass(800);
  }
  expect([saved(), platform.toast.mock.calls.length, progressOf(user.now.history.cards, C).level]).toEqual([
    0,
    1,
    'familiar',
  ]);
  world.isFull = false;
  await pass(5000);
  expect(saved()).toBe(2);
});

test('the error log is capped, tagged, and free of notes and user text', async () => {
  await practise(C);
  for (let count = 0; count < 60; count += 1)
    report(new TypeError('no "My "best" preset" at Bb3 60'), { area: 'screen' });
  await pass(1);
  const log = loggedErrors((entry) => entry);
  expect(log).toHaveLength(50);
  expect(log[0]).toMatchObject({ message: 'TypeError: no … at … …', appVersion: '1.2.3', inputMode: 'midi' });
});
