import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { RevealContext } from '@/hooks/useReveal';

interface ScreenLayoutProps {
  children: ReactNode;
  /** Stays in view below the scrolling content: the screen's main button. */
  footer?: ReactNode;
  /** Grey, for menus. Forms and details are white. */
  canvas?: boolean;
  /** Leaves out the padding and gaps, for rows and pictures that run from edge to edge. */
  flush?: boolean;
}

export function Screen({ children, footer, canvas, flush }: ScreenLayoutProps): ReactElement {
  const bottom = useBottomInset();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback(
    (part: View) =>
      part.measureLayout(content.current!, (_left, top) => scroller.current?.scrollTo({ y: top - 12 })),
    [],
  );
  return (
    <View className={`flex-1 ${canvas ? 'bg-canvas' : 'bg-surface'}`}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
      >
        <View ref={content} className={`grow ${flush ? 'pb-4' : 'gap-5 p-4'}`}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {footer ? (
        <View
          className="gap-2 border-t border-line bg-surface px-4 pt-3"
          style={{ paddingBottom: Math.max(bottom, 12) }}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
