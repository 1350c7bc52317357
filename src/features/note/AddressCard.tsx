import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { ADDRESS_LABELS } from '../../core/notes/address-labels';
import { ADDRESS_PARTS, addressLines, type Note } from '../../core/notes/note';
import { useCopy } from '../../state/copy';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

export function AddressCard({ note: { address } }: { note: Note }): ReactNode {
  const { t } = useLingui();
  const { language } = useTheme();
  const copy = useCopy();
  if (!address) return null;
  return (
    <Section title={t`Address`}>
      {ADDRESS_PARTS.filter((part) => address[part] !== '').map((part) => (
        <ValueRow
          key={part}
          label={ADDRESS_LABELS[part][language]}
          value={address[part]}
          onCopy={() => copy(address[part])}
        />
      ))}
      <Row
        icon={Copy}
        color="accent"
        title={t`Copy whole address`}
        onPress={() => copy(addressLines(address).join('\n'))}
      />
    </Section>
  );
}
