import { create } from 'zustand';

/** True while the server cannot be reached, whether the fault is the device's or its own. */
export const useOffline = create<boolean>(() => false);

export function setOffline(offline: boolean): void {
  useOffline.setState(offline, true);
}
