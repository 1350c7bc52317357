import type { ReactNode } from 'react';
import type { Settings } from '../../core/settings';
import { useSetting } from '../../state/settings';
import { useDialogs, type Choice } from '../../ui/dialogs';
import type { IconShape } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { toastFailure } from '../../ui/toast';

interface ChoiceRowProps<Name extends keyof Settings> {
  setting: Name;
  title: string;
  icon: IconShape;
  choices: readonly Choice<Settings[Name]>[];
  grid?: boolean;
}

/** Shows a setting, and offers its choices when tapped. */
export function ChoiceRow<Name extends keyof Settings>(props: ChoiceRowProps<Name>): ReactNode {
  const { setting, title, icon, choices, grid } = props;
  const dialogs = useDialogs();
  const [current, change] = useSetting(setting);
  const choose = async (): Promise<void> => {
    const chosen = await dialogs.choose({ title, choices, current, grid });
    if (chosen !== undefined) await change(chosen);
  };
  return (
    <Row
      icon={icon}
      title={title}
      value={choices.find(({ value }) => value === current)?.title}
      onPress={() => void choose().catch(toastFailure)}
    />
  );
}
