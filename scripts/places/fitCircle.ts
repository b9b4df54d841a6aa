import { milesBetween, roundPoint, toPoint, toVector, type Point, type Vector } from '@goodround/contract';

const STEPS = 1500;

/**
 * Close to the smallest circle that holds an outline: the centre takes ever shorter steps towards the farthest
 * point (Bădoiu and Clarkson). Working in three dimensions makes the 180th meridian no special case.
 */
export function fitCircle(outline: Point[]): Point & { radiusMiles: number } {
  const vectors = outline.map(toVector);
  let [x, y, z] = vectors[0]!;
  const gap = (to: Vector): number => (to[0] - x) ** 2 + (to[1] - y) ** 2 + (to[2] - z) ** 2;
  for (let step = 2; step < STEPS; step++) {
    const far = vectors.reduce((a, b) => (gap(a) >= gap(b) ? a : b));
    [x, y, z] = [x + (far[0] - x) / step, y + (far[1] - y) / step, z + (far[2] - z) / step];
  }
  const center = roundPoint(toPoint([x, y, z]));
  return { ...center, radiusMiles: Math.max(...outline.map((point) => milesBetween(center, point))) };
}
