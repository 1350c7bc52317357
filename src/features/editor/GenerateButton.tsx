import { useLingui } from '@lingui/react/macro';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import type { Field } from '../../core/notes/note';
import { useOnDemand } from '../../state/on-demand';
import { generator } from '../../state/values';
import { IconButton } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useReveal } from '../../ui/reveal';
import { useEditing } from './editing';
import { GeneratorSheet } from './GeneratorSheet';

interface GenerateButtonProps {
  field: Field;
  name: string;
  onUse: (value: string) => void;
}

export function GenerateButton({ field, name, onUse }: GenerateButtonProps): ReactNode {
  const { t } = useLingui();
  const dialogs = useDialogs();
  const editing = useEditing();
  const [open, setOpen] = useState(false);
  const [revealed, toggle] = useReveal();
  const generate = useOnDemand(generator, open);

  const show = (shown: boolean): void => {
    setOpen(shown);
    if (revealed !== shown) toggle();
  };
  const accept = (value: string): void => {
    show(false);
    onUse(value);
    if (field.value === '') return;
    const onAction = (): void => onUse(field.value);
    dialogs.offer({ message: t`Secret replaced`, action: t`Undo`, onAction, owner: editing });
  };
  return (
    <>
      <IconButton icon={Dices} label={t`Generate ${name}`} onPress={() => show(true)} />
      {open && generate && (
        <GeneratorSheet
          generate={generate}
          label={field.label}
          revealed={revealed}
          onToggleRevealed={toggle}
          onUse={accept}
          onClose={() => show(false)}
        />
      )}
    </>
  );
}
