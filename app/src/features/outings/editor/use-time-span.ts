import { useFormat } from '@/platform/format';

/** `7:10 AM – 7:40 AM`, or one time where both fall in the same minute. */
export function useTimeSpan(): (from: Date | string, to: Date | string, timeZone?: string) => string {
  const format = useFormat();
  return (from, to, timeZone) =>
    [...new Set([from, to].map((time) => format.time(time, timeZone)))].join(' – ');
}
