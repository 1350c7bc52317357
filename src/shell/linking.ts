import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '../state/navigation';

/** Addresses make reload and the back button work in a browser. A phone takes no links. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { Notes: '', Search: 'search', Templates: 'templates', Settings: 'settings' },
      },
      Note: 'note/:id',
      History: 'note/:id/history',
      Editor: 'edit/:draft',
      NewNote: 'new',
      Paste: 'new/text',
      Template: 'templates/:id',
      Upcoming: 'upcoming',
      Sync: 'settings/sync',
      Import: 'settings/import',
      Export: 'settings/export',
      AppLock: 'settings/lock',
      Trash: 'settings/trash',
      Recovery: 'settings/recovery',
      Shortcuts: 'settings/shortcuts',
    },
  },
};
