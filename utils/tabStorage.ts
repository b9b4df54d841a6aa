import type { StateStorage } from 'zustand/middleware';

/** A phone keeps the app running behind PayPal's page, so nothing needs storing. */
export const tabStorage: StateStorage = { getItem: () => null, setItem() {}, removeItem() {} };
