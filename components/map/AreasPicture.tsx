import type { Area } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { describeArea } from '@/utils/labels';
import { frameAround } from '@/utils/mapFrame';
import { AreaMap } from './AreaMap';

/** Circles on a map that stays put, and the same in words. */
export function AreasPicture({ areas }: { areas: Area[] }): ReactElement {
  return (
    <>
      <View className="h-52 overflow-hidden rounded-xl border border-line">
        <AreaMap fixed label="Map of the areas listed below" frame={frameAround(areas)} circles={areas} />
      </View>
      <Text className="text-base text-muted">{areas.map(describeArea).join('\n')}</Text>
    </>
  );
}
