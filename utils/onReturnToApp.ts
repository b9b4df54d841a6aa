import { AppState } from 'react-native';

/** Gives the way to stop listening. */
export function onReturnToApp(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && void listener());
  return () => subscription.remove();
}
