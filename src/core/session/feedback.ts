import type { Card } from '../catalogue/types';
import type { Bar } from '../engraving/grandStaff';
import { pitchClassOf, withMusicSigns } from '../theory/notes';
import { spellPlayed, withoutOctave } from '../theory/spelling';
import type { Attempt } from './types';

function named(card: Card, notes: readonly number[]): string {
  return spellPlayed(card, notes).map(withoutOctave).map(withMusicSigns).join(' ');
}

function notAmong(notes: readonly number[], others: readonly number[]): number[] {
  return notes.filter((note) => !others.some((other) => pitchClassOf(other - note) === 0));
}

/** The two bars of the staff: a wrong attempt, and the target beside it. */
export function comparison(card: Card, attempt: Attempt | undefined, showsTarget: boolean): Bar[] {
  const played = attempt && !attempt.isRight ? attempt.notes : [];
  const strays = notAmong(played, card.targetNotes);
  return [
    { caption: 'Target', notes: showsTarget ? card.spelling.map((name) => ({ name })) : [] },
    {
      caption: 'Played',
      notes: spellPlayed(card, played).map((name, voice) => ({
        name,
        isWrong: strays.includes(played[voice] ?? 0),
      })),
    },
  ];
}

/** What was wrong with these notes, lowest first. */
export function explainMiss(card: Card, played: readonly number[]): string {
  const strays = named(card, notAmong(played, card.targetNotes));
  const missing = named(card, notAmong(card.targetNotes, played));
  const doubled = played.filter((note, voice) => notAmong([note], played.slice(0, voice)).length === 0);
  if (strays && missing) return `You played ${strays}. This chord needs ${missing}.`;
  if (strays) return `Leave out ${strays}.`;
  if (missing) return `Missing ${missing}.`;
  if (doubled.length > 0) return `You doubled ${named(card, doubled)}. Play each note once.`;
  return `Right notes, wrong order. From the bottom: ${named(card, card.targetNotes)}.`;
}

export function hintFor(card: Card, hints: number): string {
  return `From the bottom: ${named(card, card.targetNotes.slice(0, hints))}`;
}
