import { useEffect, useState } from 'react';
import { trueNow } from './clock';

/** The time, renewed every `everyMs`. */
export function useNow(everyMs: number): Date {
  const [now, setNow] = useState(trueNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(trueNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
