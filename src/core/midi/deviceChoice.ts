import type { MidiDevice, RememberedDevice } from '../ports/midi';

const NOT_A_KEYBOARD = /through|\bthru\b|network|rtpmidi|^session \d/i;

/** Numbers the second and later ports that share a name. */
export function withDistinctNames(ports: readonly MidiDevice[]): MidiDevice[] {
  return ports.map((port, index) => {
    const earlier = ports.slice(0, index).filter((other) => other.name === port.name).length;
    return earlier === 0 ? port : { ...port, name: `${port.name} (${earlier + 1})` };
  });
}

/** The remembered keyboard, by id and then by name; otherwise a lone one that is not in `passedOver`. */
export function chooseDevice(
  devices: readonly MidiDevice[],
  remembered: RememberedDevice | undefined,
  passedOver: ReadonlySet<string>,
): MidiDevice | undefined {
  const candidates = devices.filter((device) => !passedOver.has(device.id));
  const keyboards = candidates.filter((device) => !NOT_A_KEYBOARD.test(device.name));
  return (
    devices.find((device) => device.id === remembered?.id) ??
    candidates.find((device) => device.name === remembered?.name) ??
    (keyboards.length === 1 ? keyboards[0] : undefined)
  );
}
