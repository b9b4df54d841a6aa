import { accountScreens } from '@/app/account/screens';
import { campaignScreens } from '@/app/campaigns/screens';
import { couponScreens } from '@/app/coupons/screens';
import { profileScreens } from '@/app/profiles/screens';
import { volunteeringScreens } from '@/app/volunteering/screens';

export const stackScreens = [
  ...profileScreens,
  ...campaignScreens,
  ...volunteeringScreens,
  ...couponScreens,
  ...accountScreens,
];
