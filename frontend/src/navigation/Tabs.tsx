import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useTheme } from '@/theme';
import { TABS } from './route-types';
import { routes } from './routes';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 60;

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.3 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {Object.entries(TABS).map(([name, [resting, active]]) => {
        const route = routes[name];
        return (
          route && (
            <Tab.Screen
              key={name}
              name={name}
              component={route.component}
              options={{
                title: route.title,
                tabBarAccessibilityLabel: route.title,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={focused ? active : resting}
                    size={24}
                    tone={focused ? 'blue' : 'muted'}
                  />
                ),
              }}
            />
          )
        );
      })}
    </Tab.Navigator>
  );
}
