import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StorageError } from '../../core/vault/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function StartFailure(props: { error: unknown; onRetry: () => Promise<void> }): ReactNode {
  const { t } = useLingui();
  const problem = props.error instanceof StorageError ? props.error.problem : 'failed';
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t`Your notes could not be opened`}
      message={
        problem === 'newer-version'
          ? t`A newer version of the app saved them. Update the app to open them.`
          : t`Nothing has been changed or deleted.`
      }
    >
      <Button look="primary" label={t`Try again`} onPress={() => void props.onRetry()} />
    </EmptyState>
  );
}
