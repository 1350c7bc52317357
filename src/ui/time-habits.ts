import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/** How the device counts weeks and hours. `firstWeekday` 0 is Sunday. */
export function useTimeHabits(): { firstWeekday: number; uses24Hours: boolean } {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  // Phones count from Sunday as 1. In a browser the module passes on Intl's number: Sunday is 7.
  const sunday = Platform.OS === 'web' ? 7 : 1;
  return {
    firstWeekday: ((firstWeekday ?? sunday) - sunday + 7) % 7,
    uses24Hours: uses24hourClock === true,
  };
}
