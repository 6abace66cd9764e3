import { midiOf } from '@/core/theory/notes';

export const notes = (names: string) => names.split(' ').map(midiOf);
