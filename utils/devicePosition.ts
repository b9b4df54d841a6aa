import { roundPoint, type Point } from '@goodround/contract';
import * as Location from 'expo-location';

const PATIENCE_MS = 8000;
const RECENT_MS = 10 * 60 * 1000;

async function readPosition(ask: boolean): Promise<Point> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: ask,
    }));
  return roundPoint({ lat: coords.latitude, lng: coords.longitude });
}

/** Null where it is not permitted, or no fix comes in time. Only `ask` may show the system's questions. */
export async function devicePosition({ ask }: { ask: boolean }): Promise<Point | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = ask
      ? Location.requestForegroundPermissionsAsync
      : Location.getForegroundPermissionsAsync;
    if (!(await permission()).granted) return null;
    return await Promise.race([
      readPosition(ask),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null))),
    ]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
