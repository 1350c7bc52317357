import { toLatinDigits } from '../core/characters';
import { dayOf } from '../core/dates/day';
import { formatDay } from '../core/dates/format';
import type { Language } from '../core/language';

/** `6 Jan 2027, 9:41 AM`, in the device's time zone. */
export function formatMoment(at: number, language: Language, uses24Hours: boolean): string {
  const day = formatDay(dayOf(at), { calendar: 'gregorian', language, short: true });
  const time = new Date(at).toLocaleTimeString(`${language}-u-nu-latn`, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24Hours ? 'h23' : 'h12',
  });
  // The time stays on one line with its AM or PM. Hermes on iOS has no numbering systems.
  return `${day}${language === 'ar' ? '،' : ','} ${toLatinDigits(time).replace(/\s/g, '\u00A0')}`;
}
