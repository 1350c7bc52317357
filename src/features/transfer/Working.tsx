import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLiveStatus } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Body } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { Running } from './job';

export function Working({ label, percent, cancel }: Running): ReactNode {
  const { t } = useLingui();
  const live = useLiveStatus(label);
  return (
    <Body>
      <Section padded>
        <Text variant="strong" {...live}>
          {label}
        </Text>
        <ProgressBar label={label} percent={percent} />
        <Button look="plain" label={t`Cancel`} disabled={!cancel} onPress={cancel} />
      </Section>
    </Body>
  );
}
