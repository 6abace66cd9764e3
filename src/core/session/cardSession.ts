import { exactVoicing } from '../capture/judge';
import { cardById } from '../catalogue/cards';
import type { SessionPlan } from '../drills/plan';
import type { SessionSetup } from './machine';
import { queueOf } from './queue';
import type { Exercise } from './types';

export const MAX_ATTEMPTS = 3;
const ADVANCE_MS = 800;

function exerciseOf(cardId: string): Exercise {
  const target = cardById(cardId).targetNotes;
  return { id: cardId, target, judge: exactVoicing(target) };
}

/** How a plan of cards is played. */
export function cardSession(
  { cardIds, groupSize, seed }: Pick<SessionPlan, 'cardIds' | 'groupSize' | 'seed'>,
  waitForMe: boolean,
): Pick<SessionSetup, 'queue' | 'rules' | 'seed'> {
  return {
    queue: queueOf(cardIds.map(exerciseOf), groupSize),
    rules: { maxAttempts: MAX_ATTEMPTS, advanceMs: ADVANCE_MS, repeatsMisses: true, waitForMe },
    seed,
  };
}
