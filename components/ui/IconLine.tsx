import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName } from './Icon';

/** One fact in a row, led by an icon that says which. Nothing is drawn for empty text. */
export function IconLine({
  icon,
  text,
  selectable,
}: {
  icon: IconName;
  text?: string | false;
  selectable?: boolean;
}): ReactElement | null {
  if (!text) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={15} />
      </View>
      <Text selectable={selectable} className="min-w-0 flex-1 text-sm text-muted">
        {text}
      </Text>
    </View>
  );
}
