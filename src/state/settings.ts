import { createContext, useContext } from 'react';
import { createStore, type Store } from 'tinybase/store';
import { useValue } from 'tinybase/ui-react';
import type { Preferences } from '../core/ports';
import { readSettings, type Settings } from '../core/settings';

export class SettingsStore {
  readonly store: Store;

  constructor(private readonly preferences: Preferences) {
    this.store = createStore().setValues(readSettings(preferences.read()));
  }

  get<Name extends keyof Settings>(name: Name): Settings[Name] {
    return this.store.getValue(name) as Settings[Name];
  }

  /** Throws when the choice cannot be stored. */
  set<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    this.preferences.write(JSON.stringify({ ...this.store.getValues(), [name]: value }));
    this.store.setValue(name, value);
  }
}

export const SettingsContext = createContext<SettingsStore | undefined>(undefined);

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => Promise<void>] {
  const settings = useContext(SettingsContext);
  if (!settings) throw new Error('SettingsContext is missing');
  const value = useValue(name, settings.store) as Settings[Name];
  return [value, async (next) => settings.set(name, next)];
}
