import { subscribeKey } from 'valtio/utils';

import type { Unsubscribe } from '@/core/ports/notes';
import type { Strike } from '@/core/ports/sound';

import { platform } from './platform';
import { user } from './user';

const TOUCH_VELOCITY = 84;

export function followSoundSettings(): Unsubscribe {
  const { sound, onForegroundChange } = platform();
  const apply = (): void => sound.setVolume(user.now.settings.soundOn ? user.now.settings.volume : 0);
  apply();
  const stops = [subscribeKey(user.now, 'settings', apply, true), onForegroundChange(() => sound.silence())];
  return () => stops.forEach((stop) => stop());
}

export function prepareSound(): void {
  if (user.now.settings.soundOn) platform().sound.prepare();
}

export function playPhrase(phrase: readonly Strike[]): void {
  if (user.now.settings.soundOn) platform().sound.play(phrase);
}

export function soundKey(note: number, isDown: boolean, velocity = TOUCH_VELOCITY): void {
  if (!user.now.settings.soundOn) return;
  if (isDown) platform().sound.keyDown(note, velocity);
  else platform().sound.keyUp(note);
}
