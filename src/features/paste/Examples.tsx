import { useLingui } from '@lingui/react/macro';
import List from 'lucide-react-native/icons/list';
import MessageSquare from 'lucide-react-native/icons/message-square-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function Examples(): ReactNode {
  const { t } = useLingui();
  return (
    <Section
      title={t`What it understands`}
      footer={t`The text is read on this device. Anything else goes into the additional notes.`}
    >
      <Row
        icon={ScanLine}
        title={t`A passport or ID card`}
        subtitle={t`The code lines at the bottom, copied from a photo`}
      />
      <Row
        icon={MessageSquare}
        title={t`A message`}
        subtitle={t`With an IBAN, a card or a password`}
      />
      <Row
        icon={List}
        title={t`A list, or a shared note`}
        subtitle={t`One “Label: value” on each line`}
      />
    </Section>
  );
}
