import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';

/** The second pane of a wide window, until something is chosen in the first. */
export function NothingOpen(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ShieldCheck}
      title={t`Secure Notes`}
      message={t`Keep a detail, find it in Arabic or English, and copy it with one tap.`}
    />
  );
}
