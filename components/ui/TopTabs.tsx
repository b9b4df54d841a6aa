import type { ComponentType, ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { TabBar, TabView } from 'react-native-tab-view';
import { colors } from '@/utils/theme';

export interface TopTab<Key extends string> {
  key: Key;
  title: string;
  component: ComponentType;
}

interface TopTabsProps<Key extends string> {
  tabs: TopTab<Key>[];
  value: Key | undefined;
  onChange: (key: Key) => void;
}

// The bar's own label grows without limit under large text, and would no longer fit its tab.
function TabLabel({ labelText, color }: { labelText?: string; color: string }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={1.3} className="text-[15px] font-semibold" style={{ color }}>
      {labelText}
    </Text>
  );
}

/** Every tab loads at once, so that all of them can be read offline. */
export function TopTabs<Key extends string>({ tabs, value, onChange }: TopTabsProps<Key>): ReactElement {
  const { width } = useWindowDimensions();
  const index = Math.max(
    0,
    tabs.findIndex(({ key }) => key === value),
  );
  return (
    <TabView
      navigationState={{ index, routes: tabs }}
      initialLayout={{ width }}
      onIndexChange={(next) => tabs[next] && onChange(tabs[next].key)}
      renderScene={({ route }) => <route.component />}
      commonOptions={{ label: TabLabel }}
      renderTabBar={(bar) => (
        <TabBar
          {...bar}
          activeColor={colors.accent.DEFAULT}
          inactiveColor={colors.muted}
          pressOpacity={0.5}
          indicatorStyle={{ height: 3, backgroundColor: colors.accent.DEFAULT }}
          tabStyle={{ paddingHorizontal: 0 }}
          style={{ backgroundColor: colors.surface }}
        />
      )}
    />
  );
}
