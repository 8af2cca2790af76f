import type { EventState } from '@pasyal/core/rules/eventState';
import { formatCount } from '@pasyal/core/rules/text';

/** Why a new registration is not possible. */
export const CLOSED_REASONS: Record<EventState, string | undefined> = {
  open: undefined,
  full: 'This event is full. Spots reopen if someone cancels.',
  started: 'This event has started, so registration is closed.',
  ended: 'This event has ended.',
  cancelled: 'This event was cancelled.',
};

export function formatHeadcount(headcount: number): string {
  return formatCount(headcount, 'person', 'people');
}
