import { milesBetween, type Point } from '@goodround/contract';
import { useEffect, useRef, useState } from 'react';
import { findPlace, namePoint } from '@/api/discovery';
import { useOffline } from '@/stores/offline';
import { rememberedPlaces, useCurrentSearch, useRememberedPlaces, type NamedPoint } from '@/stores/places';
import { useUser } from '@/stores/session';
import { devicePosition } from '@/utils/devicePosition';
import { onReturnToApp } from '@/utils/onReturnToApp';

const DEVICE_LABEL = 'Your location';

async function positionAsPlace(ask: boolean): Promise<NamedPoint | null> {
  const position = await devicePosition({ ask });
  return position && { ...position, label: DEVICE_LABEL };
}

/** The device's position if permitted, else the home ZIP code, else the last place typed. */
async function startingPlace(homeZip: string | null | undefined): Promise<NamedPoint | null> {
  const { lastTyped, lastShown } = await rememberedPlaces();
  const position = await positionAsPlace(false);
  if (position) return position;
  if (!homeZip) return lastTyped ?? null;
  return findPlace(homeZip).then(
    ({ match }) => match ?? lastTyped ?? null,
    () => lastShown ?? null,
  );
}

// A position drifts a little even at rest, and each change would start the list afresh.
const isSamePlace = (a: NamedPoint | null | undefined, b: NamedPoint | null): boolean =>
  Boolean(a && b && a.label === b.label && milesBetween(a, b) < 0.25);

export interface DiscoverPlace {
  /** Undefined while the starting place is being found, and null where there is none. */
  place: NamedPoint | null | undefined;
  chooseTyped: (place: NamedPoint) => void;
  choosePoint: (point: Point) => void;
  locate: () => void;
  locationFailed: boolean;
}

export function useDiscoverPlace(): DiscoverPlace {
  const homeZip = useUser()?.homeZip;
  const offline = useOffline();
  const lastShown = useRememberedPlaces((places) => places.lastShown);
  const [start, setStart] = useState<NamedPoint | null>();
  const chosen = useCurrentSearch((search) => search.chosen);
  const [locationFailed, setLocationFailed] = useState(false);
  const latestChoice = useRef(0);

  useEffect(() => {
    let isCurrent = true;
    async function findStart(): Promise<void> {
      const found = await startingPlace(homeZip);
      if (isCurrent) setStart((before) => (isSamePlace(before, found) ? before : found));
    }
    void findStart();
    // The phone may have travelled while the app was in the background.
    const stopListening = onReturnToApp(findStart);
    return () => {
      isCurrent = false;
      stopListening();
    };
  }, [homeZip]);

  // A slow answer for an earlier choice never replaces a later one.
  async function choose(finding: NamedPoint | Promise<NamedPoint | null>): Promise<void> {
    const choice = ++latestChoice.current;
    const found = finding instanceof Promise ? await finding : finding;
    if (choice !== latestChoice.current) return;
    setLocationFailed(!found);
    if (!found) return;
    // The device's position is the start, not a choice, so that it goes on following the device.
    if (found.label === DEVICE_LABEL) setStart(found);
    useCurrentSearch.setState({ chosen: found.label === DEVICE_LABEL ? undefined : found });
  }

  return {
    place: chosen ?? (offline && lastShown ? lastShown : start),
    chooseTyped({ label, lat, lng }) {
      useRememberedPlaces.setState({ lastTyped: { label, lat, lng } });
      void choose({ label, lat, lng });
    },
    choosePoint: (point) => void choose(namePoint(point).then((label) => ({ ...point, label }))),
    locate: () => void choose(positionAsPlace(true)),
    locationFailed,
  };
}
