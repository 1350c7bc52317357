/** What a date input holds. Text that is not yet a day stays as typed, where validation finds it. */
import type { Calendar, GivenDay } from './calendar';
import { isDay } from './day';
import { parseDate, type ParsedDate } from './parse';

export type Doubt =
  | Extract<ParsedDate, { kind: 'nonexistent' | 'out-of-range' | 'not-a-date' }>
  /** The text could mean these days, and the user has to say so. */
  | { readonly kind: 'ambiguous' | 'month-only'; readonly readings: readonly GivenDay[] };

function read(text: string, calendar: Calendar): GivenDay | Doubt {
  const parsed = parseDate(text, { calendar });
  if (parsed.kind === 'ambiguous') {
    return { kind: 'ambiguous', readings: [parsed.dayFirst, parsed.monthFirst] };
  }
  if (parsed.kind !== 'day') return parsed;
  const day = { date: parsed.date, hijri: parsed.hijri };
  return parsed.monthOnly ? { kind: 'month-only', readings: [day] } : day;
}

/** `calendar` settles a two-digit year. */
export function typedDay(text: string, calendar: Calendar): GivenDay {
  if (text.trim() === '') return { date: '', hijri: null };
  const result = read(text, calendar);
  if (!('kind' in result)) return result;
  // No Hijri month of 1450 has a 31st, but without the space `1450-01-31` would pass as Gregorian.
  return { date: isDay(text) ? `${text} ` : text, hijri: null };
}

/** Why what an input holds is not a day. Null when it is one, or is empty. */
export function doubtAbout({ date }: GivenDay, calendar: Calendar): Doubt | null {
  if (date === '' || isDay(date)) return null;
  const result = read(date, calendar);
  return 'kind' in result ? result : { kind: 'not-a-date' };
}
