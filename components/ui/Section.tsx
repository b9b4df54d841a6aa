import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Aside } from './Prose';

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, hint, children, className = '' }: SectionProps): ReactElement {
  return (
    <View className={`gap-3 ${className}`}>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} className="text-lg font-bold text-ink">
          {title}
        </Text>
        <Aside>{hint}</Aside>
      </View>
      {children}
    </View>
  );
}
