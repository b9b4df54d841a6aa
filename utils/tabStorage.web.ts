import type { StateStorage } from 'zustand/middleware';

/** Outlasts the trip to PayPal, which reloads the page, and ends with the tab. */
export const tabStorage: StateStorage = window.sessionStorage;
