import type { TimeHabits } from './time-habits';

/** `firstDay` 1 is Monday and 7 is Sunday. Older browsers have the property, and some have neither. */
interface Week {
  readonly firstDay: number;
}
const locale: Intl.Locale & { getWeekInfo?(): Week; weekInfo?: Week } = new Intl.Locale(
  navigator.language,
);

const habits: TimeHabits = {
  firstWeekday: ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 7) % 7,
  uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
};

/** From the browser's language, since expo-localization finds neither there. */
export const useTimeHabits = (): TimeHabits => habits;
