import type { Donation, DonationInput } from '@goodround/contract';

export const RETURN_TO: DonationInput['returnTo'] = 'web';

export function walletName(): string | null {
  if ('ApplePaySession' in window) return 'Apple Pay';
  return /Android|Chrome/.test(navigator.userAgent) ? 'Google Pay' : null;
}

export function openCheckout({ approveUrl }: Donation): void {
  if (approveUrl) window.location.assign(approveUrl);
}
