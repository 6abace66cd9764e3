import type { AskMode, Ordering } from '@/core/drills/drill';

export const ORDERING_NAMES: Readonly<Record<Ordering, string>> = {
  adaptive: 'Adaptive',
  random: 'Random',
  fifths: 'Circle of fifths',
  byType: 'By chord type',
  twoFiveOne: 'ii-V-I order',
};

export const ASK_NAMES: Readonly<Record<AskMode, string>> = {
  stack: 'Symbol and intervals',
  name: 'Symbol and name',
  ear: 'By ear',
  staff: 'From the staff',
};
