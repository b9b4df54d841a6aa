import { formatMiles, reachOf, WIDEN_STEPS, type Area, type Place } from '@goodround/contract';
import type { ReactElement } from 'react';
import { PlaceField } from '@/components/places/PlaceField';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/utils/theme';

function verdictOn(place: Place, areas: Area[]): { tone: Tone; message: string } {
  const { matches, milesOutside, areaLabel } = reachOf(areas, place);
  if (matches)
    return { tone: 'good', message: `Yes. Someone in ${place.label} finds you, through ${areaLabel}.` };
  const step = WIDEN_STEPS.find((miles) => reachOf(areas, place, miles).matches);
  const ifWidened = step ? ` They find you only if they widen their search by ${step} mi.` : '';
  return {
    tone: 'caution',
    message: `No. ${place.label} is ${formatMiles(milesOutside)} outside ${areaLabel}.${ifWidened}`,
  };
}

interface ReachCheckProps {
  areas: Area[];
  place: Place | undefined;
  onPick: (place: Place) => void;
}

/** Answers for the unsaved circles, by the same rule as the search. */
export function ReachCheck({ areas, place, onPick }: ReachCheckProps): ReactElement {
  return (
    <>
      <PlaceField
        label="Would someone in ___ find us?"
        placeholder="Try a town or ZIP code"
        value={place?.label}
        onPick={onPick}
      />
      {place && areas.length > 0 && <Notice {...verdictOn(place, areas)} />}
    </>
  );
}
