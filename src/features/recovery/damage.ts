import { plural } from '@lingui/core/macro';
import { useAllLoaded, useRevision } from '../../state/notes';
import { useServices } from '../../state/services';

/** Says how many notes did not open. Undefined when all did. */
export function useDamageMessage(): string | undefined {
  useAllLoaded();
  useRevision();
  const count = useServices().vault.damagedIds.length;
  if (count === 0) return undefined;
  return plural(count, {
    one: '# note is damaged and could not be opened. The others are safe.',
    other: '# notes are damaged and could not be opened. The others are safe.',
  });
}
