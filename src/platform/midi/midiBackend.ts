import type { MidiBackend } from '@/core/ports/midi';

/** Phone builds have no MIDI module. The app says so, and offers the on-screen piano. */
export const midiBackend: MidiBackend = {
  watch: async () => 'missingModule',
  open: () => Promise.reject(new Error('This build has no MIDI module')),
};
