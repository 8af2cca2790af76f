import type { EventSummary } from '../contracts/events';

export type EventState = 'open' | 'full' | 'started' | 'cancelled';

type EventCounts = Pick<EventSummary, 'capacity' | 'registeredCount'>;

export function getRemainingCount({ capacity, registeredCount }: EventCounts): number {
  return capacity - registeredCount;
}

export function getEventState(
  event: EventCounts & Pick<EventSummary, 'startsAt' | 'isCancelled'>,
  now: Date,
): EventState {
  if (event.isCancelled) return 'cancelled';
  if (new Date(event.startsAt) <= now) return 'started';
  return getRemainingCount(event) > 0 ? 'open' : 'full';
}
