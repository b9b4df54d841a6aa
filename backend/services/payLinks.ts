/** Our own pages that a donor passes through on the way to and from PayPal. */
export function payPagePath(id: string, page: 'return' | 'cancel' | 'wallet'): string {
  return `/pay/${id}/${page}`;
}
