import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { NoteSummary } from '../../core/notes/summary';

export interface Selecting {
  /** Null outside selection mode. */
  readonly ids: ReadonlySet<string> | null;
  /** The selected notes among those listed. No action reaches a note that a filter hides. */
  readonly notes: readonly NoteSummary[];
  readonly toggle: (id: string) => void;
  readonly selectAll: () => void;
  /** Also starts selection mode. */
  readonly selectNone: () => void;
  readonly stop: () => void;
}

export function useSelecting(listed: readonly NoteSummary[]): Selecting {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const active = ids !== null;
  const notes = useMemo(() => (ids ? listed.filter(({ id }) => ids.has(id)) : []), [ids, listed]);
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [active]),
  );
  return {
    ids,
    notes,
    toggle,
    selectAll: () => setIds(new Set(listed.map(({ id }) => id))),
    selectNone: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}
