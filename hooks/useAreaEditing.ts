import { centerOf, milesBetween, type Place, type Point } from '@goodround/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { namePoint } from '@/api/discovery';
import { areaOfPlace, faultIn, type AreaDraft } from '@/utils/areaDrafts';
import { DOUBLE_TAP_MS } from '@/utils/outlastDoubleTap';

const PLACE_NAME = /, [A-Z]{2}( \d{5})?$|^Point on the map$/;

export interface AreaEditing {
  /** The circle that `change`, `moveTo` and `remove` act on. */
  openIndex: number;
  open: (index: number) => void;
  /** Keeps the others, unless it is to be the only one. */
  add: (place: Place, isOnly?: boolean) => void;
  change: (changes: Partial<AreaDraft>) => void;
  moveTo: (point: Point) => void;
  remove: () => void;
  /** Set after a move or a removal, which one stray tap can make. */
  undo: (() => void) | undefined;
  /** The circles as they were before the steps that can be undone. */
  settled: AreaDraft[];
}

export function useAreaEditing(areas: AreaDraft[], onChange: (areas: AreaDraft[]) => void): AreaEditing {
  const [chosenIndex, setChosenIndex] = useState(0);
  const [steps, setSteps] = useState<{ areas: AreaDraft[]; openIndex: number }[]>([]);
  const removedAt = useRef(0);
  const latestAreas = useRef(areas);
  useEffect(() => void (latestAreas.current = areas));

  // A faulty circle stays open until it is mended, so that its message is never out of sight.
  const faultyIndex = useMemo(() => areas.findIndex(faultIn), [areas]);
  const openIndex = faultyIndex < 0 ? chosenIndex : faultyIndex;
  const withThisStep = [...steps, { areas, openIndex }];
  const changed = (changes: Partial<AreaDraft>): AreaDraft[] =>
    areas.map((area, at) => (at === openIndex ? { ...area, ...changes } : area));

  function show(next: AreaDraft[], index: number, undoable: typeof steps = []): void {
    onChange(next);
    setChosenIndex(index);
    setSteps(undoable);
  }

  // A place's name would no longer be true of it, but a name of the owner's own stays.
  async function moveTo(point: Point): Promise<void> {
    const oldLabel = areas[openIndex]!.label;
    show(changed({ centerLat: point.lat, centerLng: point.lng }), openIndex, withThisStep);
    if (!PLACE_NAME.test(oldLabel)) return;
    const label = await namePoint(point);
    const isMoved = (area: AreaDraft): boolean =>
      area.label === oldLabel && milesBetween(point, centerOf(area)) === 0;
    onChange(latestAreas.current.map((area) => (isMoved(area) ? { ...area, label } : area)));
  }

  function remove(): void {
    // Another circle opens under the finger, and would take the second half of a double tap.
    if (Date.now() - removedAt.current < DOUBLE_TAP_MS) return;
    removedAt.current = Date.now();
    const others = areas.filter((_, at) => at !== openIndex);
    show(others, Math.max(0, openIndex - 1), withThisStep);
  }

  const lastStep = steps.at(-1);
  return {
    openIndex,
    open: setChosenIndex,
    add(place, isOnly) {
      const kept = isOnly ? [] : areas;
      show([...kept, areaOfPlace(place)], kept.length);
    },
    change: (changes) => show(changed(changes), openIndex),
    moveTo,
    remove,
    undo: lastStep && (() => show(lastStep.areas, lastStep.openIndex, steps.slice(0, -1))),
    settled: steps[0]?.areas ?? areas,
  };
}
