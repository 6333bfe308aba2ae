import type { Stroke } from '../types/platform';

/** In pixels. Initials are longer than this; a tap or a slip of the finger is not. */
const SHORTEST_INK = 40;

const lengthOf = ({ points }: Stroke): number =>
  points.reduce((length, point, index) => {
    const previous = points[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);

export const isSignature = (strokes: Stroke[]): boolean =>
  strokes.reduce((ink, stroke) => ink + lengthOf(stroke), 0) >= SHORTEST_INK;
