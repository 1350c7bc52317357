/** One stack of screens. A wide window keeps its first screen, the tabs, beside the others. */
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NothingOpen } from '../features/notes/NothingOpen';
import { OpenRouteContext, type Routes } from '../state/navigation';
import { useTheme } from '../ui/theme';
import { useClosingOtherTabsPages } from './tab-pages';

const HOME_SHARE = 0.38;
const HOME_WIDTH = { least: 400, most: 480 };

function PanesNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { wide, colors } = useTheme();
  const { width } = useWindowDimensions();
  const { state, NavigationContent, ...stack } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const [home, ...details] = state.routes;
  useClosingOtherTabsPages(state.routes, stack.navigation.dispatch);
  const homeWidth = Math.min(HOME_WIDTH.most, Math.max(HOME_WIDTH.least, width * HOME_SHARE));

  return (
    <NavigationContent>
      <View role="main" style={styles.panes}>
        {wide && home && (
          <View style={[styles.home, { width: homeWidth, borderColor: colors.line }]}>
            <OpenRouteContext value={details[0]}>
              {stack.descriptors[home.key]?.render()}
            </OpenRouteContext>
          </View>
        )}
        <View style={styles.detail}>
          {wide && details.length === 0 ? (
            <NothingOpen />
          ) : (
            <NativeStackView
              {...stack}
              state={wide ? { ...state, routes: details, index: details.length - 1 } : state}
            />
          )}
        </View>
      </View>
    </NavigationContent>
  );
}

export const Panes: ReturnType<typeof createNativeStackNavigator<Routes>> =
  createNavigatorFactory(PanesNavigator)();

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  home: { borderEndWidth: 1 },
  detail: { flex: 1 },
});
