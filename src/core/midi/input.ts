import type {
  MidiBackend,
  MidiChange,
  MidiConnection,
  MidiDevice,
  MidiInput,
  RememberedDevice,
} from '../ports/midi';
import type { NoteEvent, Unsubscribe } from '../ports/notes';
import { chooseDevice, withDistinctNames } from './deviceChoice';
import { createMidiParser } from './parser';

/** Chooses a keyboard, finds it again after a replug, and turns its bytes into notes. */
export function createMidiInput(backend: MidiBackend, now: () => number): MidiInput {
  const noteListeners = new Set<(event: NoteEvent) => void>();
  const changeListeners = new Set<(change: MidiChange) => void>();
  let connection: MidiConnection = { status: 'off' };
  let devices: readonly MidiDevice[] = [];
  let remembered: RememberedDevice | undefined;
  /** Ports that sat beside the chosen one. Unplugging it must not switch to them unasked. */
  let passedOver = new Set<string>();
  let closePort: Unsubscribe | undefined;

  const tell = (change: MidiChange): void => changeListeners.forEach((listener) => listener(change));

  function become(next: MidiConnection): void {
    if (next.status !== 'connected') {
      closePort?.();
      closePort = undefined;
    }
    connection = next;
    tell({ type: 'connection', connection });
  }

  async function connect(device: MidiDevice): Promise<void> {
    const attempt: MidiConnection = { status: 'connecting', device };
    const remember = { id: device.id, name: device.name };
    const parser = createMidiParser(
      (event) => noteListeners.forEach((listener) => listener(event)),
      () => tell({ type: 'drumChannelHeard' }),
    );
    remembered = remember;
    become(attempt);
    const close = await backend.open(device.id, (bytes) => parser.feed(bytes, now())).catch(() => undefined);
    if (connection !== attempt) return close?.();
    closePort = close;
    become(close ? { status: 'connected', device, remember } : { status: 'busy', device });
  }

  function followPorts(ports: readonly MidiDevice[]): void {
    if (connection.status === 'off') return;
    devices = withDistinctNames(ports);
    tell({ type: 'devices', list: devices });
    const current = 'device' in connection ? connection.device.id : undefined;
    if (devices.some((device) => device.id === current)) {
      passedOver = new Set(devices.map((device) => device.id));
      return;
    }
    const chosen = chooseDevice(devices, remembered, passedOver);
    passedOver = new Set(devices.map((device) => device.id).filter((id) => chosen || passedOver.has(id)));
    if (chosen) void connect(chosen);
    else become({ status: 'waiting' });
  }

  function listenOn<T>(listeners: Set<T>): (listener: T) => Unsubscribe {
    return (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
  }

  return {
    onNote: listenOn(noteListeners),
    onChange: listenOn(changeListeners),
    start(device) {
      if (['starting', 'connecting', 'connected'].includes(connection.status)) return;
      remembered = device;
      passedOver = new Set();
      become({ status: 'starting' });
      void backend.watch(followPorts).then((status) => {
        if (status !== 'ready' && connection.status === 'starting') become({ status });
      });
    },
    stop: () => become({ status: 'off' }),
    choose(deviceId) {
      const device = devices.find(({ id }) => id === deviceId);
      if (!device) return;
      passedOver = new Set(devices.map(({ id }) => id));
      void connect(device);
    },
  };
}
