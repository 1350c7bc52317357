import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { askAtFirstReminder } from '../core/reminders/first-reminder';
import { Reminders, type ReminderSettings } from '../core/reminders/reminders';
import { noticeWording } from '../locale/reminders';
import { notifications } from '../platform/notifications';
import { useLock } from '../state/lock';
import { RemindersContext, useReminders } from '../state/reminders';
import { useServices } from '../state/services';
import { useSetting } from '../state/settings';
import { useTheme } from '../ui/theme';

/** Planning opens every note, so it waits until the first screen has been drawn. */
const START_AFTER_MILLISECONDS = 200;

function useReminderSettings(): ReminderSettings {
  const { language } = useTheme();
  const [hour] = useSetting('reminderHour');
  const [calendar] = useSetting('calendar');
  const hideDetails = useLock().enabled;
  return useMemo(
    () => ({
      hour,
      hideDetails,
      wording: (notice) => noticeWording(notice, { calendar, language }),
      // Read when used, since a new language takes effect only after this render.
      get channelName() {
        return t`Reminders`;
      },
    }),
    [hour, hideDetails, calendar, language],
  );
}

export function RemindersWiring({ children }: { children: ReactNode }): ReactNode {
  const { vault, clock, foreground } = useServices();
  const settings = useReminderSettings();
  const [reminders] = useState(() => new Reminders(vault, notifications, foreground, settings));
  useEffect(() => reminders.configure(settings), [reminders, settings]);
  useEffect(() => askAtFirstReminder(vault, reminders), [vault, reminders]);
  useEffect(() => {
    let stop = clock.after(START_AFTER_MILLISECONDS, () => {
      stop = reminders.start();
    });
    return () => stop();
  }, [clock, reminders]);
  return <RemindersContext value={reminders}>{children}</RemindersContext>;
}

/** Opens a tapped notification's note above whatever is open, so that no edit is lost. */
export function ReminderTaps(): ReactNode {
  const reminders = useReminders();
  const navigation = useNavigation();
  useEffect(
    () =>
      reminders.onTap((id) =>
        id === null ? navigation.navigate('Upcoming') : navigation.navigate('Note', { id }),
      ),
    [reminders, navigation],
  );
  return null;
}
