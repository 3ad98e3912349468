import type { PenColor, Stroke } from '../../../src/domain/sketch/stroke';

const COLORS: PenColor[] = ['black', 'red', 'blue'];

/** Returns 40 curves of 40 points each, spread over the whole area. */
export function createSampleStrokes(seed: number): Stroke[] {
  return Array.from({ length: 40 }, (_stroke, strokeIndex) => {
    const phase = seed * 13 + strokeIndex;
    return {
      id: `stroke-${seed}-${strokeIndex}`,
      color: COLORS[strokeIndex % COLORS.length]!,
      width: strokeIndex % 5 === 0 ? 4 : 2,
      points: Array.from({ length: 40 }, (_point, pointIndex) => [
        0.5 + 0.38 * Math.sin(phase * 2.4) + 0.1 * Math.cos(phase + pointIndex / 14),
        0.5 + 0.36 * Math.cos(phase * 1.7) + 0.12 * Math.sin(phase * 3 + pointIndex / 9),
      ]),
    };
  });
}
