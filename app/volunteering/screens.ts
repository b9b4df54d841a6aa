import type { StackScreen } from '@/types/navigation';

export const volunteeringScreens: StackScreen[] = [];
