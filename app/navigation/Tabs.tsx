import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '@/app/account/AccountScreen';
import { ActivityScreen } from '@/app/activity/ActivityScreen';
import { DiscoverScreen } from '@/app/discover/DiscoverScreen';
import { FavoritesScreen } from '@/app/favorites/FavoritesScreen';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import type { TabParams } from '@/types/navigation';
import { colors } from '@/utils/theme';

const Tab = createBottomTabNavigator<TabParams>();

function tab(
  title: string,
  icon: 'compass' | 'heart' | 'receipt' | 'person-circle',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
    header: ({ options }) => <Header title={title} right={options.headerRight?.({ canGoBack: false })} />,
  };
}

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: { height: 58 + bottom },
      }}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} options={tab('Discover', 'compass')} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} options={tab('Favorites', 'heart')} />
      <Tab.Screen name="Activity" component={ActivityScreen} options={tab('My activity', 'receipt')} />
      <Tab.Screen name="Account" component={AccountScreen} options={tab('Account', 'person-circle')} />
    </Tab.Navigator>
  );
}
