import { MAX_AREAS, type Place } from '@goodround/contract';
import { startTransition, useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { PlaceField } from '@/components/places/PlaceField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAreaEditing } from '@/hooks/useAreaEditing';
import { useCoverage } from '@/hooks/useCoverage';
import { useReveal } from '@/hooks/useReveal';
import { drawableArea, type AreaDraft } from '@/utils/areaDrafts';
import { AreaCard } from './AreaCard';
import { AreaChips } from './AreaChips';
import { EditorMap } from './EditorMap';
import { ReachCheck } from './ReachCheck';

interface AreaEditorProps {
  areas: AreaDraft[];
  onChange: (areas: AreaDraft[]) => void;
  /** With one circle, as on a campaign, a new place replaces it. */
  single?: boolean;
  error?: string;
  /** Given a reason not to save yet, or none. */
  onHold: (reason: string | undefined) => void;
}

export function AreaEditor({ areas, onChange, single, error, onHold }: AreaEditorProps): ReactElement {
  const editing = useAreaEditing(areas, onChange);
  const [slidingMiles, setSlidingMiles] = useState<number>();
  const [checkedPlace, setCheckedPlace] = useState<Place>();
  const [mapAndCard, revealMap] = useReveal();
  const { openIndex } = editing;
  const open = areas[openIndex];
  const drawn = areas.map((area, index) =>
    drawableArea(index === openIndex && slidingMiles ? { ...area, radiusMiles: slidingMiles } : area),
  );
  const circles = drawn.filter((area) => area !== undefined);
  const coverage = useCoverage(circles);

  function change(changes: Partial<AreaDraft>): void {
    setSlidingMiles(undefined);
    editing.change(changes);
  }

  function choose(index: number): void {
    editing.open(index);
    revealMap();
  }

  const addLabel = open ? 'Add another place' : 'Add a place you serve';
  const undoButton = editing.undo && (
    <Button compact variant="plain" icon="arrow-undo-outline" label="Undo" onPress={editing.undo} />
  );
  return (
    <View className="gap-3">
      {areas.length < MAX_AREAS ? (
        <PlaceField
          label={single ? 'Move it to another place' : addLabel}
          onPick={(place) => editing.add(place, single)}
          onUnfinished={(isUnfinished) =>
            onHold(isUnfinished ? 'Choose the place that you typed from its list, or clear it.' : undefined)
          }
        />
      ) : (
        <Notice
          message={`That is the most areas a profile can have: ${MAX_AREAS}. Remove one to add another.`}
        />
      )}
      {open ? (
        <View ref={mapAndCard} className="gap-3">
          <EditorMap drawn={drawn} editing={editing} checkedPoint={checkedPlace} />
          <View className="flex-row items-center">
            <Text className="flex-1 text-sm text-muted">
              Tap the map to move this circle. Its center is public, so keep it off a private address.
            </Text>
            {undoButton}
          </View>
          <AreaCard
            key={openIndex}
            area={open}
            slidingMiles={slidingMiles}
            // The thumb moves at once, and the circle and the words follow without holding it up.
            onSlide={(miles) => startTransition(() => setSlidingMiles(miles))}
            onChange={change}
            onRemove={single ? undefined : editing.remove}
          />
          <Notice message={coverage?.summary} />
          <Notice tone="caution" message={coverage?.warnings.map(({ message }) => message).join('\n')} />
          {areas.length > 1 && <AreaChips areas={areas} openIndex={openIndex} onOpen={choose} />}
          <ReachCheck areas={circles} place={checkedPlace} onPick={setCheckedPlace} />
        </View>
      ) : (
        <>
          <FieldError error={error} />
          {undoButton}
        </>
      )}
    </View>
  );
}
