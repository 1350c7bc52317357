import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import type { Updates } from '../../core/updates/ports';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** A wide window shows the list beside other screens, and any but a note may hold unsaved work. */
function useOnlyReading(): boolean {
  const stack = useNavigation().getParent();
  return useSyncExternalStore(
    useCallback((changed) => stack?.addListener('state', changed) ?? (() => undefined), [stack]),
    () => !stack?.getState().routes.some(({ name }, index) => index > 0 && name !== 'Note'),
  );
}

export function UpdateNotice({ updates }: { updates: Updates }): ReactNode {
  const { t } = useLingui();
  const waiting = useSyncExternalStore(updates.subscribe, updates.isWaiting);
  const onlyReading = useOnlyReading();
  if (!waiting || !onlyReading) return null;
  return (
    <Banner message={t`A new version is ready. It starts the next time you open the app.`}>
      <Button look="plain" label={t`Update now`} onPress={updates.apply} />
    </Banner>
  );
}
