import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { IconBadge, type IconName } from './Icon';

export interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

interface FactsCardProps {
  /** A false entry is left out, so that a fact can be conditional. */
  facts?: readonly (Fact | false)[];
  children?: ReactNode;
}

export function FactsCard({ facts = [], children }: FactsCardProps): ReactElement {
  return (
    <View className="gap-3.5 rounded-xl border border-line bg-card p-4">
      {facts.map(
        (fact) =>
          fact && (
            <View key={fact.label} className="flex-row items-center gap-3">
              <IconBadge name={fact.icon} />
              <View className="flex-1">
                <Text className="text-sm text-muted">{fact.label}</Text>
                <Text selectable className="text-base font-medium text-ink">
                  {fact.value}
                </Text>
              </View>
            </View>
          ),
      )}
      {children}
    </View>
  );
}
