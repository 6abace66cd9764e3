import type { CurriculumLevel } from '../catalogue/types';
import { isFirstTry } from '../session/results';
import type { Result } from '../session/types';
import type { LocalDate } from '../time/localDate';
import { ALL_UNSEEN, type CardTable, progressOf, withProgress } from './cardTable';
import { levelEarned } from './curriculum';
import { addToDay, type Days } from './days';
import { afterAnswer } from './mastery';

/** The totals of every answer ever given. */
export interface History {
  readonly cards: CardTable;
  readonly days: Days;
  readonly level: CurriculumLevel;
}

export interface Answer {
  readonly sessionId: string;
  readonly turn: number;
  readonly result: Result;
  /** The last answer completes its session, so that both are saved or neither is. */
  readonly isLast: boolean;
  readonly at: number;
  /** Kept as it was then, so that travel never moves old practice to another day. */
  readonly date: LocalDate;
}

export const NO_HISTORY: History = { cards: ALL_UNSEEN, days: [], level: 1 };

export function withAnswer(history: History, { sessionId, result, isLast, at, date }: Answer): History {
  const before = progressOf(history.cards, result.cardId);
  const after = afterAnswer(before, result, sessionId, at);
  const cards = withProgress(history.cards, result.cardId, after);
  const correct = Number(isFirstTry(result));
  return {
    cards,
    days: addToDay(history.days, { date, sessions: Number(isLast), attempts: 1, correct }),
    level:
      before.level === 'new' && after.level !== 'new' ? levelEarned(cards, history.level) : history.level,
  };
}
