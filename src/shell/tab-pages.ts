/* eslint-disable lingui/no-unlocalized-strings -- names of routes */
import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Routes, Tabs } from '../state/navigation';

/** The screens that are pages of one tab. A note or an editor can stand beside any. */
const TAB_OF: Partial<Record<keyof Routes, keyof Tabs>> = {
  Template: 'Templates',
  Sync: 'Settings',
  Import: 'Settings',
  Export: 'Settings',
  AppLock: 'Settings',
  Trash: 'Settings',
  Recovery: 'Settings',
  Shortcuts: 'Settings',
};

export const tabOf = (screen: string): keyof Tabs | undefined => TAB_OF[screen as keyof Routes];

/** In a wide window, choosing a tab closes another tab's page, unless an edit stands on it. */
export function useClosingOtherTabsPages(
  [home, ...details]: readonly Route<string>[],
  dispatch: (action: NavigationAction) => void,
): void {
  const tab = (home && getFocusedRouteNameFromRoute(home)) ?? 'Notes';
  const [page] = details;
  const before = useRef({ tab, page: page?.key });
  useEffect(() => {
    const switched = before.current.tab !== tab && before.current.page === page?.key;
    before.current = { tab, page: page?.key };
    const foreign = page && (tabOf(page.name) ?? tab) !== tab;
    const editing = details.some(({ name }) => name === 'Editor');
    if (switched && foreign && !editing) dispatch(StackActions.popToTop());
  });
}
