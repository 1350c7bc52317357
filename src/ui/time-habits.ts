import { useCalendars } from 'expo-localization';

export interface TimeHabits {
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly uses24Hours: boolean;
}

/** How the device counts weeks and hours. */
export function useTimeHabits(): TimeHabits {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  return { firstWeekday: (firstWeekday ?? 1) - 1, uses24Hours: uses24hourClock === true };
}
