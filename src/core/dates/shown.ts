/** Which calendars a date is shown in. */
import type { Language } from '../language';
import type { Settings } from '../settings';
import { calendarOf, type Calendar, type GivenDay } from './calendar';
import { formatDay } from './format';

export interface DayDisplay {
  readonly calendar: Settings['calendar'];
  readonly language: Language;
}

/** The calendar that months are counted in, and that a picker starts in. */
export const mainCalendar = (chosen: Settings['calendar']): Calendar =>
  chosen === 'hijri' ? 'hijri' : 'gregorian';

/** In the chosen calendar first. A date given in the other is also shown as it was given. */
export function shownDays(day: GivenDay, { calendar, language }: DayDisplay): string[] {
  const second = calendar === 'both' ? 'hijri' : calendarOf(day);
  const texts = [mainCalendar(calendar), second].map((each) =>
    formatDay(day.date, { calendar: each, language }),
  );
  return [...new Set(texts)];
}

/** `shownDays` for a sentence: `11 March 2024 (1 Ramadan 1445 AH)`. */
export function dayPhrase(day: GivenDay, display: DayDisplay): string {
  const [first = '', second] = shownDays(day, display);
  return second ? `${first} (${second})` : first;
}

export const shownDay = (date: string, { calendar, language }: DayDisplay): string =>
  formatDay(date, { calendar: mainCalendar(calendar), language });
