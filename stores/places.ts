import type { DiscoverKind, Point } from '@goodround/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tabStorage } from '@/utils/tabStorage';

export interface NamedPoint extends Point {
  label: string;
}

interface RememberedPlaces {
  lastTyped?: NamedPoint;
  /** The place whose lists are saved, for a start with no connection. */
  lastShown?: NamedPoint;
}

/** Kept on the device alone. */
export const useRememberedPlaces = create<RememberedPlaces>()(
  persist((): RememberedPlaces => ({}), { name: 'places', storage: createJSONStorage(() => AsyncStorage) }),
);

export async function rememberedPlaces(): Promise<RememberedPlaces> {
  if (!useRememberedPlaces.persist.hasHydrated()) await useRememberedPlaces.persist.rehydrate();
  return useRememberedPlaces.getState();
}

interface CurrentSearch {
  /** Takes the place of the one that Discover starts from. */
  chosen?: NamedPoint;
  kind?: DiscoverKind;
}

export const useCurrentSearch = create<CurrentSearch>()(
  persist((): CurrentSearch => ({}), { name: 'search', storage: createJSONStorage(() => tabStorage) }),
);

export function forgetPlaces(): void {
  useCurrentSearch.setState({}, true);
  useRememberedPlaces.setState({}, true);
}
