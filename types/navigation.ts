import type { ProfileKind } from '@goodround/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type ActivityTab = 'donations' | 'pledges' | 'coupons';

export type TabParams = {
  Discover: undefined;
  Favorites: undefined;
  Activity: { tab?: ActivityTab } | undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Org: { id: string };
  Sponsor: { id: string };
  Campaign: { id: string };
  OrgConsole: undefined;
  SponsorConsole: undefined;
  OrgEditor: undefined;
  SponsorEditor: undefined;
  Ledger: { kind: ProfileKind };
  OrgCampaigns: undefined;
  CampaignEditor: { id?: string } | undefined;
  /** `amount` is dollars, as typed. */
  Donate: { campaignId: string; amount?: string };
  Donation: { id: string };
  Pledge: { campaignId: string; roleId: string };
  ReportCompletion: { id: string };
  PledgeQueue: undefined;
  CompletionReports: undefined;
  SponsorshipRequests: undefined;
  UpcomingCampaigns: undefined;
  OfferCoupon: { campaignId: string };
  SponsorOffers: undefined;
  Redeem: undefined;
  Coupon: { id: string };
  SignIn: undefined;
  SignInLink: { token: string };
  Welcome: undefined;
  Settings: undefined;
};

export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** A screen and its parameters, as plain data. */
export type Destination = {
  [Name in ScreenName]: undefined extends StackParams[Name]
    ? { name: Name; params?: StackParams[Name] }
    : { name: Name; params: StackParams[Name] };
}[ScreenName];

/** One line of a flow's `screens.ts`, from which the navigator and the link table are built. */
export type StackScreen = {
  [Name in ScreenName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    title: string;
    path: string;
    /** A guest who arrives by a link is asked to sign in first. */
    needsSignIn?: boolean;
  };
}[ScreenName];

declare global {
  // React Navigation types `useNavigation()` through this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
