export function PledgesTab(): null {
  return null;
}
