import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { BackHeader } from '@/components';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useTheme, type Theme } from '@/theme';
import { TABS_SCREEN, type Route } from './route-types';
import { routes } from './routes';
import { SectionLinksContext } from './SectionLinksContext';
import { Tabs } from './Tabs';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
enableScreens();

const APP_NAME = 'Barrel Racing Record';
const Stack = createNativeStackNavigator();

/**
 * Forms rise from the bottom but are not native modals: on iOS those would cover any screen or
 * dialog that a form goes on to open.
 */
const TRANSITIONS: Record<Route['kind'], NativeStackNavigationOptions> = {
  tab: {},
  push: {},
  form: { animation: 'slide_from_bottom' },
  fullScreen: { animation: 'fade' },
};

const entries = Object.entries(routes);
const stacked = entries.filter(([, route]) => route.kind !== 'tab');
const tabbed = entries.filter(([, route]) => route.kind === 'tab');
const pathsOf = (some: typeof entries): Record<string, string> =>
  Object.fromEntries(some.map(([name, route]) => [name, route.path]));

const links = entries
  .flatMap(([screen, { link }]) => (link ? [{ ...link, screen }] : []))
  .sort((a, b) => a.order - b.order);

const linking: LinkingOptions<{ [TABS_SCREEN]: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: [],
  config: {
    path: 'app',
    // A reloaded or linked screen still has the tabs under it to go back to.
    initialRouteName: TABS_SCREEN,
    screens: { [TABS_SCREEN]: { screens: pathsOf(tabbed) }, ...pathsOf(stacked) },
  },
};

const AT_HOME = { routes: [{ name: TABS_SCREEN, state: { routes: [{ name: 'Home' }] } }] };

function navigationTheme({ scheme, colors, tones }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.blue.ink,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: tones.red.ink,
    },
  };
}

interface NavigatorProps {
  /** Ignores the address that the app was opened at. */
  startAtHome: boolean;
  /** Drawn beside the screens, and able to navigate. */
  children: ReactNode;
}

export function Navigator({ startAtHome, children }: NavigatorProps): ReactElement {
  return (
    <SectionLinksContext value={links}>
      <NavigationContainer
        theme={navigationTheme(useTheme())}
        linking={linking}
        initialState={startAtHome ? AT_HOME : undefined}
        documentTitle={{
          formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children: screen, route }) => (
            <ErrorBoundary header={<BackHeader title={routes[route.name]?.title ?? APP_NAME} />}>
              {screen}
            </ErrorBoundary>
          )}
        >
          <Stack.Screen name={TABS_SCREEN} component={Tabs} />
          {stacked.map(([name, { component, title, kind, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title, ...TRANSITIONS[kind], ...options }}
            />
          ))}
        </Stack.Navigator>
        {children}
      </NavigationContainer>
    </SectionLinksContext>
  );
}
