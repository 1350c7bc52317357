import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MASK } from '../../core/characters';
import type { Calendar } from '../../core/dates/calendar';
import { formatDay } from '../../core/dates/format';
import { isolated } from '../../core/display';
import type { Language } from '../../core/language';
import { noteConflicts, type Choice, type Conflict } from '../../core/notes/conflicts';
import { addressLines, type Note } from '../../core/notes/note';
import { settle } from '../../core/sync/settle';
import { formatMoment } from '../../locale/moment';
import { useServices } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useReveal } from '../../ui/reveal';
import { RevealButton } from '../../ui/SecretField';
import { Section } from '../../ui/Section';
import { Text, UserText } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toastDone, toastFailure } from '../../ui/toast';
import { space } from '../../ui/tokens';

/** The values that two devices changed at once, each with a button that keeps it. */
export function Conflicts({ note }: { note: Note }): ReactNode {
  const { t } = useLingui();
  const { vault } = useServices();
  const doc = vault.doc(note.id);
  const conflicts = useMemo(() => (doc ? noteConflicts(doc) : []), [doc]);
  if (!doc || conflicts.length === 0) return null;
  const keep = (choice: Choice<unknown>): void =>
    void settle(vault, doc, choice).then(() => toastDone(t`Saved`), toastFailure);
  return (
    <View style={styles.conflicts}>
      <Banner
        tone="warning"
        message={t`This note was changed on two devices. Choose what to keep. The other value stays in the history.`}
      />
      {conflicts.map((conflict) => (
        <ConflictCard key={conflict.key} conflict={conflict} onKeep={keep} />
      ))}
    </View>
  );
}

function wordsOf(value: Conflict['choices'][number]['value'], language: Language): string {
  if (value === null || typeof value === 'string') return value ?? '';
  if (!('date' in value)) return addressLines(value).join('\n');
  const day = (calendar: Calendar): string => formatDay(value.date, { calendar, language });
  return value.hijri ? `${day('hijri')}\n${day('gregorian')}` : day('gregorian');
}

function ConflictCard(props: {
  conflict: Conflict;
  onKeep: (choice: Choice<unknown>) => void;
}): ReactNode {
  const { t } = useLingui();
  const { language } = useTheme();
  const [revealed, toggle] = useReveal();
  const { part, label, isSecret, choices } = props.conflict;
  const name = {
    title: t`Title`,
    notes: t`Additional notes`,
    address: t`Address`,
    'field-label': t`Name of a field`,
    'date-label': t`Name of a date`,
    'field-value': label,
    'date-day': label,
  }[part];
  return (
    <Section>
      <View style={[styles.line, styles.header]}>
        <UserText variant="section" level={2} style={styles.words}>
          {name}
        </UserText>
        {isSecret && <RevealButton name={t`both values`} revealed={revealed} onPress={toggle} />}
      </View>
      {choices.map((choice, index) => {
        const words = wordsOf(choice.value, language);
        const masked = isSecret && !revealed && words !== '';
        const time = formatMoment(choice.at, language);
        const spoken = masked ? t`hidden value ${index + 1}` : isolated(words || t`Empty`);
        return (
          <View key={`${choice.version.writer} ${choice.at}`} style={[styles.line, styles.choice]}>
            <View style={styles.words}>
              <UserText
                variant="value"
                mono={isSecret && words !== ''}
                color={words === '' ? 'secondary' : 'text'}
                accessibilityLabel={masked ? t`Hidden` : undefined}
              >
                {masked ? MASK : words || t`Empty`}
              </UserText>
              <Text variant="label" color="secondary">
                {index === 0 ? t`${time} · In use` : time}
              </Text>
            </View>
            <Button
              label={t`Keep`}
              aria-label={t`Keep ${spoken}`}
              onPress={() => props.onKeep(choice)}
            />
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  conflicts: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingStart: space.l },
  header: { minHeight: 48, paddingEnd: space.xs },
  choice: { paddingVertical: space.s, paddingEnd: space.m },
  words: { flex: 1 },
});
