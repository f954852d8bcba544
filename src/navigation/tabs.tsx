import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../components/ui/theme';
import type { ScreenRoute } from './screens';

export interface TabRoute<Name extends string> extends ScreenRoute<Name> {
  icon: LucideIcon;
}

const TAB_BAR_HEIGHT = 60;

export function createTabs(routes: TabRoute<string>[]): ComponentType {
  const { Navigator, Screen } = createBottomTabNavigator();
  const screens = routes.map(({ name, title, component, icon: Icon }) => (
    <Screen
      key={name}
      name={name}
      component={component}
      options={{ title, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> }}
    />
  ));
  return function Tabs() {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    return (
      <Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: theme.quiet,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {screens}
      </Navigator>
    );
  };
}

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16, fontWeight: '600' } });
