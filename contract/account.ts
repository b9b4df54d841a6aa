export interface User {
  id: string;
  email: string;
  /** Null until a new user has picked it; so is `homeZip`. */
  displayName: string | null;
  homeZip: string | null;
  createdAt: string;
  pushToken: string | null;
  notifyEmail: boolean;
  notifyPush: boolean;
  orgId: string | null;
  sponsorId: string | null;
}

export interface SignedIn {
  sessionToken: string;
  user: User;
}

export interface SignInRequested {
  message: string;
  /** Where the demo, which sends no real mail, shows it. */
  mailboxUrl?: string;
}

export const SIGN_IN_MINUTES = 15;

export type SignInProof = { token: string } | { email: string; code: string };

export interface UserChanges {
  displayName?: string;
  homeZip?: string;
  pushToken?: string | null;
  notifyEmail?: boolean;
  notifyPush?: boolean;
}
