import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { SORT_ORDERS } from '../../core/settings';
import { useSetting } from '../../state/settings';
import { IconButton } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { toastFailure } from '../../ui/toast';

export function SortButton(): ReactNode {
  const { t } = useLingui();
  const dialogs = useDialogs();
  const [sort, setSort] = useSetting('sort');
  const names = { updated: t`Last updated`, title: t`Title`, expiry: t`Soonest expiry` };
  const choose = async (): Promise<void> => {
    const choices = SORT_ORDERS.map((value) => ({ value, title: names[value] }));
    const chosen = await dialogs.choose({ title: t`Sort by`, choices, current: sort });
    if (chosen) await setSort(chosen);
  };
  return (
    <IconButton
      icon={ArrowUpDown}
      label={t`Sort`}
      onPress={() => void choose().catch(toastFailure)}
    />
  );
}
