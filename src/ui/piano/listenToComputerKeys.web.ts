import type { ListenToComputerKeys } from './listenToComputerKeys';

/** Two rows of piano keys, by position, so that any keyboard layout works. */
const CODES = [...'ZSXDCVGBHNJMQ2W3ER5T6Y7UI9O0P']
  .map((key) => (/\d/.test(key) ? `Digit${key}` : `Key${key}`))
  .concat('BracketLeft', 'Equal', 'BracketRight');

export const listenToComputerKeys: ListenToComputerKeys = (onDown, onUp) => {
  const down = ({ code, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void => {
    if (CODES.includes(code) && !(repeat || ctrlKey || metaKey || altKey)) onDown(code, CODES.indexOf(code));
  };
  const up = ({ code }: KeyboardEvent): void => onUp(code);
  window.addEventListener('keydown', down);
  window.addEventListener('keyup', up);
  return () => {
    window.removeEventListener('keydown', down);
    window.removeEventListener('keyup', up);
  };
};
