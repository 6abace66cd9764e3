import type { NoteSource, Unsubscribe } from './notes';

export interface MidiDevice {
  readonly id: string;
  /** Two keyboards with one name are told apart by a number. */
  readonly name: string;
  /** Browsers do not say how a keyboard is attached. */
  readonly transport: 'usb' | 'ble' | 'unknown';
}

/** What is stored to find a keyboard again, since its id can change. */
export interface RememberedDevice {
  readonly id: string;
  readonly name: string;
}

export type MidiConnection =
  | { readonly status: 'off' | 'starting' | 'unsupported' | 'missingModule' | 'denied' | 'waiting' }
  | { readonly status: 'connecting' | 'busy'; readonly device: MidiDevice }
  | { readonly status: 'connected'; readonly device: MidiDevice; readonly remember: RememberedDevice };

export type MidiChange =
  | { readonly type: 'devices'; readonly list: readonly MidiDevice[] }
  | { readonly type: 'connection'; readonly connection: MidiConnection }
  | { readonly type: 'drumChannelHeard' };

/** Listens to one keyboard at a time. No method throws: a failure arrives as a change. */
export interface MidiInput extends NoteSource {
  onChange(listener: (change: MidiChange) => void): Unsubscribe;
  /** May ask for permission. Calling it again retries after a denial or a busy port. */
  start(remembered: RememberedDevice | undefined): void;
  stop(): void;
  choose(deviceId: string): void;
}

/** What a platform supplies: a list of ports, and their bytes. */
export interface MidiBackend {
  /** Calls `onPorts` at once and whenever the list may have changed. */
  watch(
    onPorts: (ports: readonly MidiDevice[]) => void,
  ): Promise<'ready' | 'unsupported' | 'missingModule' | 'denied'>;
  /** Rejects if the port is busy. Gives the way to close it. */
  open(id: string, onBytes: (bytes: ArrayLike<number>) => void): Promise<Unsubscribe>;
}
