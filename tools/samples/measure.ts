/** Below this note the fundamental is too weak to measure, and the ear goes by the octave above it. */
const LOWEST_STRONG_FUNDAMENTAL = 47;
const SEARCH_CENTS = 110;

export function peakOf(signal: Float32Array): number {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Root mean square, in decibels below full scale. */
export function loudnessOf(signal: Float32Array): number {
  return 10 * Math.log10(signal.reduce((sum, value) => sum + value * value, 0) / signal.length);
}

/** Goertzel's algorithm: the power of one frequency. */
function powerAt(signal: Float32Array, cyclesPerSample: number): number {
  const coefficient = 2 * Math.cos(2 * Math.PI * cyclesPerSample);
  let last = 0;
  let beforeLast = 0;
  for (let i = 0; i < signal.length; i++) {
    const next = (signal[i] ?? 0) + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return last * last + beforeLast * beforeLast - coefficient * last * beforeLast;
}

/** How far a tone lies from a MIDI note in equal temperament at A = 440 Hz, to the nearest cent. */
export function centsFrom(note: number, tone: Float32Array, sampleRate: number): number {
  const hertz = 440 * 2 ** ((note - 69) / 12) * (note < LOWEST_STRONG_FUNDAMENTAL ? 2 : 1);
  const windowed = tone.map((value, i) => value * Math.sin((Math.PI * i) / tone.length) ** 2);
  const powers = Array.from({ length: 2 * SEARCH_CENTS + 1 }, (_, i) =>
    powerAt(windowed, (hertz * 2 ** ((i - SEARCH_CENTS) / 1200)) / sampleRate),
  );
  return powers.indexOf(Math.max(...powers)) - SEARCH_CENTS;
}
