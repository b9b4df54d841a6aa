export function CouponsTab(): null {
  return null;
}
