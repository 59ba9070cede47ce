import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  FONT_FAMILIES,
  Icon,
  MAX_COLUMN_WIDTH,
  SPACING,
  TAB_BAR_HEIGHT,
  TEXT_STYLES,
  usePalette,
} from '../../ui';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home-variant' },
  { name: 'history', title: 'History', icon: 'notebook' },
  { name: 'settings', title: 'Settings', icon: 'cog' },
] as const;

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.fadedInk,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TEXT_STYLES.caption,
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs,
          paddingHorizontal: Math.max(insets.left, insets.right, (width - MAX_COLUMN_WIDTH) / 2),
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} color="accent" />
              ) : (
                <Icon name={`${icon}-outline`} color="fadedInk" />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}
