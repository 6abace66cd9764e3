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
  /** Android must reopen a Bluetooth keyboard by address before it is listed. */
  readonly bluetoothAddress?: string;
}

export type MidiConnection =
  | { readonly status: 'off' | 'starting' | 'unsupported' | 'missingModule' | 'denied' | 'waiting' }
  | { readonly status: 'connecting' | 'busy'; readonly device: MidiDevice }
  | { readonly status: 'connected'; readonly device: MidiDevice; readonly remember: RememberedDevice };

export interface NearbyKeyboard {
  readonly address: string;
  readonly name: string;
}

export interface BluetoothState {
  readonly status:
    | 'unavailable'
    | 'idle'
    | 'searching'
    | 'connecting'
    | 'denied'
    | 'poweredOff'
    | 'locationOff'
    | 'noneFound'
    | 'failed';
  /** Found by a search on Android. iOS lists them in its own sheet. */
  readonly nearby: readonly NearbyKeyboard[];
}

export type MidiChange =
  | { readonly type: 'devices'; readonly list: readonly MidiDevice[] }
  | { readonly type: 'connection'; readonly connection: MidiConnection }
  | { readonly type: 'bluetooth'; readonly bluetooth: BluetoothState }
  | { readonly type: 'drumChannelHeard' };

/** Listens to one keyboard at a time. No method throws: a failure arrives as a change. */
export interface MidiInput extends NoteSource {
  onChange(listener: (change: MidiChange) => void): Unsubscribe;
  /** May ask for permission. Calling it again retries after a denial or a busy port. */
  start(remembered: RememberedDevice | undefined): void;
  stop(): void;
  choose(deviceId: string): void;
  setForeground(inForeground: boolean): void;
  searchBluetooth(): void;
  stopBluetoothSearch(): void;
  connectBluetooth(address: string): void;
  openSystemSettings(): void;
}
