import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Field } from '../../core/notes/note';
import { isWorthChecking } from '../../core/values/code';
import type { ValueKind } from '../../core/values/kinds/kind';
import { useServices } from '../../state/services';
import { recognition, useIfAvailable, useRegion } from '../../state/values';
import { useAnnouncement } from '../../ui/announce';
import { Remark } from '../../ui/Banner';

const PAUSE_MILLISECONDS = 1200;

const KINDS: Record<ValueKind, MessageDescriptor> = {
  iban: msg`Check this IBAN.`,
  card: msg`Check this card number.`,
  phone: msg`Check this phone number.`,
  'saudi-id': msg`Check this Saudi ID number.`,
  'emirati-id': msg`Check this Emirates ID number.`,
  'egyptian-id': msg`Check this Egyptian ID number.`,
  vin: msg`Check this VIN.`,
};

function usePausedOn(value: string): boolean {
  const { clock } = useServices();
  const [pausedOn, setPausedOn] = useState<string>();
  useEffect(() => clock.after(PAUSE_MILLISECONDS, () => setPausedOn(value)), [clock, value]);
  return pausedOn === value;
}

/** Says that a value looks mistyped, once it is finished. It never stops a save. */
export function ValueWarning({ field, typing }: { field: Field; typing: boolean }): ReactNode {
  const { t } = useLingui();
  const { region } = useRegion();
  const paused = usePausedOn(field.value);
  const wanted = (!typing || paused) && isWorthChecking(field.value);
  const found = useIfAvailable(recognition, wanted)?.recognise(field, region);
  const reasons = {
    'check-digit': t`It may have a typo.`,
    length: t`It seems too short or too long.`,
    format: t`Part of it does not look right.`,
  };
  // The last field is often saved without being left. A pause excuses a short value, not a wrong one.
  const warning = typing && found?.warning !== 'check-digit' ? null : found?.warning;
  const message = found && warning ? `${t(KINDS[found.kind])} ${reasons[warning]}` : undefined;
  const announced = useAnnouncement(message);
  return (
    message && (
      <View {...announced}>
        <Remark tone="warning" message={message} />
      </View>
    )
  );
}
