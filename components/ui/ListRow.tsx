import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Further lines or pills under the subtitle. */
  detail?: ReactNode;
  /** An `Avatar`. */
  leading?: ReactNode;
  /** A small figure on the right, above `trailing`. */
  figure?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** The row's own buttons, below it and outside the part that is pressed. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  detail,
  leading,
  figure,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const layout = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-base font-semibold leading-5 text-ink">
          {title}
        </Text>
        {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
        {detail}
      </View>
      {figure || trailing ? (
        <View className="max-w-[40%] items-end gap-1">
          {figure ? <Text className="text-right text-sm font-semibold text-ink">{figure}</Text> : null}
          {trailing}
        </View>
      ) : null}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${layout} active:bg-line`}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
      <View className={`h-px bg-line ${leading ? 'ml-[84px]' : 'ml-4'}`} />
    </View>
  );
}
