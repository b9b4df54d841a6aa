import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** Further lines under the subtitle. */
  detail?: ReactNode;
  /** An `Avatar`. */
  leading?: ReactNode;
  /** A small figure to the right of the title. */
  figure?: string;
  /** The last line: pills on the left, and a grey note on the right. */
  pills?: ReactNode;
  aside?: string;
  onPress?: () => void;
  /** The row's own buttons, below it and outside the part that is pressed. */
  children?: ReactNode;
}

export function ItemRow({
  title,
  subtitle,
  detail,
  leading,
  figure,
  pills,
  aside,
  onPress,
  children,
}: ItemRowProps): ReactElement {
  const layout = 'min-h-14 flex-row items-start gap-3 px-4 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5 self-center">
        <View className="flex-row items-start gap-2">
          <Text numberOfLines={3} className="min-w-0 flex-1 text-base font-semibold leading-5 text-ink">
            {title}
          </Text>
          {figure ? <Text className="text-sm font-semibold text-ink">{figure}</Text> : null}
        </View>
        {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
        {detail}
        {pills || aside ? (
          <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
            {pills}
            <Text className="grow text-right text-sm text-muted">{aside}</Text>
          </View>
        ) : null}
      </View>
    </>
  );
  return (
    // Containment spares a browser from laying out every row again when one is added.
    <View className="web:[contain:content]">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${layout} active:bg-line`}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      <View
        className={`gap-2 border-b border-line pr-4 ${leading ? 'ml-[84px]' : 'ml-4'} ${children ? 'pb-3' : ''}`}
      >
        {children}
      </View>
    </View>
  );
}
