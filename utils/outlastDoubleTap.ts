export const DOUBLE_TAP_MS = 500;

/**
 * For an action that takes its button away. However quick the answer, the button stays long enough to take the
 * second half of a double tap, which would otherwise land on whatever moves into its place.
 */
export async function outlastDoubleTap<T>(action: Promise<T>): Promise<T> {
  const [result] = await Promise.all([action, new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
  return result;
}
