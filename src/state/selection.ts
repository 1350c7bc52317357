/** The notes that Notes hands to Export. They stay in memory, out of the browser's address. */
import { useMemo } from 'react';
import { useValue } from 'tinybase/ui-react';
import { useServices, type Services } from './services';

export function handOverSelection({ view }: Services, ids: readonly string[]): void {
  view.store.setValue('selection', JSON.stringify(ids));
}

/** Empty after a reload. */
export function useSelection(): readonly string[] {
  const json = useValue('selection', useServices().view.store);
  return useMemo(() => (typeof json === 'string' ? (JSON.parse(json) as string[]) : []), [json]);
}
