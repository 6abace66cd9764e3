import { MIDDLE_C } from './notes';

/** A3 and F4: two ledger lines into the space between the staves. */
const LOWEST_ON_TREBLE = 57;
const HIGHEST_ON_BASS = 65;
const ONE_HAND = 12;

/** What one hand can hold stays on one staff if it reads there. Anything else splits at middle C. */
export function splitStaves(notes: readonly number[]): { treble: number[]; bass: number[] } {
  const lowest = Math.min(...notes);
  const highest = Math.max(...notes);
  if (highest - lowest <= ONE_HAND) {
    if (lowest >= LOWEST_ON_TREBLE && highest >= MIDDLE_C) return { treble: [...notes], bass: [] };
    if (highest <= HIGHEST_ON_BASS) return { treble: [], bass: [...notes] };
  }
  return { treble: notes.filter((note) => note >= MIDDLE_C), bass: notes.filter((note) => note < MIDDLE_C) };
}
