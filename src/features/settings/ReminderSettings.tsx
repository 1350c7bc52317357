import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { hourName } from '../../locale/reminders';
import { Section } from '../../ui/Section';
import { useTimeHabits } from '../../ui/time-habits';
import { ChoiceRow } from './ChoiceRow';

const HOURS = [...Array(24).keys()];

export function ReminderSettings(): ReactNode {
  const { t } = useLingui();
  const { uses24Hours } = useTimeHabits();
  return (
    <Section title={t`Dates`}>
      <ChoiceRow
        grid
        setting="reminderHour"
        icon={Bell}
        title={t`Reminder time`}
        choices={HOURS.map((value) => ({ value, title: hourName(value, uses24Hours) }))}
      />
      <ChoiceRow
        setting="calendar"
        icon={CalendarDays}
        title={t`Calendar`}
        choices={[
          { value: 'gregorian', title: t`Gregorian` },
          { value: 'hijri', title: t`Hijri`, subtitle: t`Umm al-Qura` },
          { value: 'both', title: t`Both` },
        ]}
      />
    </Section>
  );
}
