export function DonationsTab(): null {
  return null;
}
