import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';

/** Returns the time on the server's clock, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date(Date.now() + clockOffsetMs);
}
