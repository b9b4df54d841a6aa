import { forSignedIn } from '@/utils/forSignedIn';
import { CouponScreen } from './CouponScreen';
import { OfferCouponScreen } from './OfferCouponScreen';
import { RedeemScreen } from './RedeemScreen';
import { SponsorOffersScreen } from './SponsorOffersScreen';
import { SponsorshipRequestsScreen } from './SponsorshipRequestsScreen';
import { UpcomingCampaignsScreen } from './UpcomingCampaignsScreen';

export const couponScreens = forSignedIn([
  { name: 'Coupon', component: CouponScreen, title: 'Your coupon', path: 'coupons/:id' },
  {
    name: 'OfferCoupon',
    component: OfferCouponScreen,
    title: 'Offer coupon',
    path: 'campaigns/:campaignId/offer',
  },
  {
    name: 'UpcomingCampaigns',
    component: UpcomingCampaignsScreen,
    title: 'Upcoming campaigns',
    path: 'console/sponsor/campaigns',
  },
  {
    name: 'SponsorOffers',
    component: SponsorOffersScreen,
    title: 'Your offers',
    path: 'console/sponsor/offers',
  },
  { name: 'Redeem', component: RedeemScreen, title: 'Redeem', path: 'console/sponsor/redeem' },
  {
    name: 'SponsorshipRequests',
    component: SponsorshipRequestsScreen,
    title: 'Sponsorship requests',
    path: 'console/nonprofit/sponsorships',
  },
]);
