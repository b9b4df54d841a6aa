import type { ComponentType, ReactElement } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';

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
      renderTabBar={() => (
        <View role="tablist" className="flex-row border-b border-line bg-surface">
          {tabs.map(({ key, title }, position) => (
            <Pressable
              key={key}
              role="tab"
              aria-selected={position === index}
              onPress={() => onChange(key)}
              className={`min-h-12 grow items-center justify-center border-b-[3px] px-1 active:bg-canvas ${position === index ? 'border-accent' : 'border-transparent'}`}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                className={`text-[15px] font-semibold ${position === index ? 'text-accent' : 'text-muted'}`}
              >
                {title}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    />
  );
}
