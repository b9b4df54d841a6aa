import type { StackScreen } from '@/types/navigation';

export const couponScreens: StackScreen[] = [];
