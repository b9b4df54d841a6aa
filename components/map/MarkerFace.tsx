import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MapMarker } from './mapProps';

export function MarkerFace({ text, selected }: MapMarker): ReactElement {
  return (
    <View
      className={`h-7 min-w-7 items-center justify-center rounded-full border-2 border-surface px-1.5 ${selected ? 'bg-ink' : 'bg-accent'}`}
    >
      <Text allowFontScaling={false} numberOfLines={1} className="text-xs font-bold text-surface">
        {text}
      </Text>
    </View>
  );
}

/** Its halo is wider than a marker, and still shows where one lies on the point. */
export function PointFace(): ReactElement {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-danger/25">
      <View className="h-4 w-4 rounded-full border-2 border-surface bg-danger" />
    </View>
  );
}
