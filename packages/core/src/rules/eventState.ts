import type { EventSummary } from '../contracts/events';
import { formatCount } from './text';

/** Events have no end time. A ticket stays usable for this long, for guests who arrive late. */
const EVENT_DURATION_MS = 12 * 3_600_000;

export type EventState = 'open' | 'full' | 'started' | 'ended' | 'cancelled';

type EventCounts = Pick<EventSummary, 'capacity' | 'registeredCount'>;

export function getRemainingCount({ capacity, registeredCount }: EventCounts): number {
  return capacity - registeredCount;
}

/** Returns, for example, "12 spots left". */
export function formatAvailability(event: EventCounts): string {
  return `${formatCount(getRemainingCount(event), 'spot')} left`;
}

export function hasEventEnded(startsAt: Date, now: Date): boolean {
  return now.getTime() - startsAt.getTime() >= EVENT_DURATION_MS;
}

export function getEventState(
  event: EventCounts & Pick<EventSummary, 'startsAt' | 'isCancelled'>,
  now: Date,
): EventState {
  if (event.isCancelled) return 'cancelled';
  const startsAt = new Date(event.startsAt);
  if (hasEventEnded(startsAt, now)) return 'ended';
  if (startsAt <= now) return 'started';
  return getRemainingCount(event) > 0 ? 'open' : 'full';
}

export function isTicketUsable(event: EventSummary, now: Date): boolean {
  const state = getEventState(event, now);
  return state !== 'ended' && state !== 'cancelled';
}
