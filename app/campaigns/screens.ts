import type { StackScreen } from '@/types/navigation';

export const campaignScreens: StackScreen[] = [];
