import { useCalendars } from 'expo-localization';

/** How the device counts weeks and hours. `firstWeekday` 0 is Sunday. A browser tells neither. */
export function useTimeHabits(): { firstWeekday: number; uses24Hours: boolean } {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  return { firstWeekday: (firstWeekday ?? 1) - 1, uses24Hours: uses24hourClock === true };
}
