import type { StackScreen } from '@/types/navigation';

export function forSignedIn(screens: StackScreen[]): StackScreen[] {
  return screens.map((screen) => ({ ...screen, needsSignIn: true }));
}
