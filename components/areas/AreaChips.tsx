import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import type { AreaDraft } from '@/utils/areaDrafts';

interface AreaChipsProps {
  areas: AreaDraft[];
  openIndex: number;
  onOpen: (index: number) => void;
}

/** Chooses which circle to edit, so that its slider stays beside the map however many there are. */
export function AreaChips({ areas, openIndex, onOpen }: AreaChipsProps): ReactElement {
  const label = `Your ${areas.length} areas. Choose one to change it.`;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {areas.map((area, index) => (
          <Chip
            key={index}
            label={`${index + 1}. ${area.label} · ${area.radiusMiles} mi`}
            selected={index === openIndex}
            onPress={() => onOpen(index)}
          />
        ))}
      </View>
    </Field>
  );
}
