import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** In place, so that Back leaves practice and does not step through old sessions. */
export function switchToSession(id: string): void {
  router.setParams({ id, cards: undefined, ask: undefined });
}
