import { createNavigationContainerRef, type NavigationState } from '@react-navigation/native';
import type { StackParams } from '@/types/navigation';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** The stack of open screens, the tabs first. */
export function openRoutes(): NavigationState['routes'] {
  return navigationRef.getRootState()?.routes ?? [];
}
