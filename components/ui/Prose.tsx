import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

export function Title({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" aria-level={2} className="max-w-full text-2xl font-bold text-ink">
      {children}
    </Text>
  );
}

/** What a form is about, at its top. */
export function Subject({ title, aside }: { title: string; aside: string }): ReactElement {
  return (
    <View className="gap-1">
      <Title>{title}</Title>
      <Aside>{aside}</Aside>
    </View>
  );
}

/** Nothing is drawn for empty text, here or in `Aside`. */
export function Paragraph({ children }: { children: ReactNode }): ReactElement | null {
  return children ? (
    <Text selectable className="text-base leading-6 text-ink">
      {children}
    </Text>
  ) : null;
}

export function Aside({ children }: { children: ReactNode }): ReactElement | null {
  return children ? <Text className="text-sm text-muted">{children}</Text> : null;
}
