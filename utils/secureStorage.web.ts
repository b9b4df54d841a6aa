import type { StateStorage } from 'zustand/middleware';

export const secureStorage: StateStorage = window.localStorage;
