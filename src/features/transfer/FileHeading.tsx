import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function FileHeading({ name, format }: { name: string; format?: string }): ReactNode {
  return (
    <Section>
      <Row userText icon={FileText} title={name} subtitle={format} />
    </Section>
  );
}
