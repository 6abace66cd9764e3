import type { AudioContext } from 'react-native-audio-api';

/** Opens the app's one audio context. `onStop` is called just before the platform stops its clock. */
export type OpenOutput = (onStop: () => void) => AudioContext;
