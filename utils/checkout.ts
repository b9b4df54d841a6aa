import { APP_SCHEME, linkPath, type Donation, type DonationInput } from '@goodround/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const RETURN_TO: DonationInput['returnTo'] = 'app';

/** The wallet that this device may have. The wallet page has the last word. */
export function walletName(): string | null {
  return Platform.OS === 'ios' ? 'Apple Pay' : 'Google Pay';
}

/** PayPal does not support being embedded, so its page opens in the browser sheet, which our return page closes. */
export function openCheckout({ id, approveUrl }: Donation): void {
  // Should the sheet not open, the gift's screen still offers it.
  if (approveUrl)
    openAuthSessionAsync(approveUrl, `${APP_SCHEME}:/${linkPath('donation', id)}`).catch(() => undefined);
}
