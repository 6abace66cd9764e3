import type { Platform } from '@/core/ports/platform';

let connected: Platform | undefined;

export function connectPlatform(next: Platform): void {
  connected = next;
}

export function platform(): Platform {
  if (!connected) throw new Error('The app has not been started');
  return connected;
}
