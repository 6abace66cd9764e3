import type { Unsubscribe } from '@/core/ports/notes';

export type ListenToComputerKeys = (
  onDown: (key: string, semitonesAboveC: number) => void,
  onUp: (key: string) => void,
) => Unsubscribe;

/** Only a browser has them. */
export const listenToComputerKeys: ListenToComputerKeys = () => () => undefined;
