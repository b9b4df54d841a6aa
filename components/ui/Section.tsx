import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

interface SectionProps {
  title: string;
  hint?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** On a `flush` screen: indents the title, and leaves the rows from edge to edge. */
  flush?: boolean;
  children?: ReactNode;
}

export function Section({ title, hint, action, flush, children }: SectionProps): ReactElement {
  return (
    <View className={flush ? '' : 'gap-3'}>
      <View className={`flex-row items-center gap-3 ${flush ? 'px-4 pb-1 pt-5' : ''}`}>
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} className="text-lg font-bold text-ink">
            {title}
          </Text>
          {hint ? <Text className="text-sm text-muted">{hint}</Text> : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
