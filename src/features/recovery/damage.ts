import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { StorageError } from '../../core/vault/errors';
import { useAllLoaded, useRevision } from '../../state/notes';
import { useServices } from '../../state/services';

/** By then the shell has begun opening every note, and this only waits for the outcome. */
const CHECK_AFTER_MILLISECONDS = 300;

/** The app starts even when the table of records, or of device entries, cannot be read. */
function useIsMalformed(): boolean {
  const { clock, view, vault } = useServices();
  const [isMalformed, setIsMalformed] = useState(false);
  useEffect(
    () =>
      clock.after(CHECK_AFTER_MILLISECONDS, () => {
        Promise.all([view.loadAll(), vault.device.get('writer')]).catch((error: unknown) => {
          setIsMalformed(error instanceof StorageError && error.problem === 'damaged');
        });
      }),
    [clock, view, vault],
  );
  return isMalformed;
}

/** Says what did not open. Undefined when everything did. */
export function useDamageMessage(): string | undefined {
  useAllLoaded();
  useRevision();
  const count = useServices().vault.damagedIds.length;
  if (useIsMalformed()) {
    return t`The database on this device is damaged. Every note that still opens can be carried over to a new one.`;
  }
  if (count === 0) return undefined;
  return plural(count, {
    one: '# note is damaged and could not be opened. The others are safe.',
    other: '# notes are damaged and could not be opened. The others are safe.',
  });
}
