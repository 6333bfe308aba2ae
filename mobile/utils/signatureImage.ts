import { strFromU8 } from 'fflate';
import type { Stroke } from '../types/platform';
import { MonochromePng } from './png';

type Point = Stroke['points'][number];

/** Sharp enough for a PDF, on few bytes. */
const PIXELS_PER_POINT = 1.5;
// The rest are in pixels. The smallest page keeps initials from being shown huge.
const SMALLEST_PAGE = { width: 450, height: 180 };
const LONGEST_INK_EDGE = 600;
const MARGIN = 20;
const PEN_RADIUS = 1.7;

/** A Catmull-Rom spline between `from` and `to`, since a quick finger leaves points that are far apart. */
const curve = (before: number, from: number, to: number, after: number, t: number): number =>
  from +
  (t / 2) *
    (to - before + t * (2 * before - 5 * from + 4 * to - after + t * (3 * (from - to) + after - before)));

function dot(page: MonochromePng, centreX: number, centreY: number): void {
  for (let y = Math.ceil(centreY - PEN_RADIUS); y <= centreY + PEN_RADIUS; y++) {
    const reach = Math.sqrt(PEN_RADIUS ** 2 - (y - centreY) ** 2);
    for (let x = Math.ceil(centreX - reach); x <= centreX + reach; x++) page.blacken(x, y);
  }
}

function line(page: MonochromePng, points: Point[]): void {
  points.forEach((from, index) => {
    const before = points[index - 1] ?? from;
    const to = points[index + 1] ?? from;
    const after = points[index + 2] ?? to;
    const steps = 1 + Math.floor(Math.hypot(to.x - from.x, to.y - from.y));
    for (let step = 0; step < steps; step++) {
      const t = step / steps;
      dot(page, curve(before.x, from.x, to.x, after.x, t), curve(before.y, from.y, to.y, after.y, t));
    }
  });
}

function extent(values: number[]): { middle: number; length: number } {
  if (values.length === 0) return { middle: 0, length: 0 };
  const [least, most] = [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
  return { middle: (least + most) / 2, length: most - least };
}

/** The strokes, centred in black on white, as the `data:` URI of a PNG of a few kB. */
export function signatureImage(strokes: Stroke[]): string {
  const points = strokes.flatMap((stroke) => stroke.points);
  const [across, down] = [extent(points.map(({ x }) => x)), extent(points.map(({ y }) => y))];
  const scale = Math.min(PIXELS_PER_POINT, LONGEST_INK_EDGE / Math.max(across.length, down.length));
  const width = Math.max(SMALLEST_PAGE.width, Math.ceil(across.length * scale) + 2 * MARGIN);
  const height = Math.max(SMALLEST_PAGE.height, Math.ceil(down.length * scale) + 2 * MARGIN);
  const onPage = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - across.middle) * scale,
    y: height / 2 + (y - down.middle) * scale,
  });
  const page = new MonochromePng(width, height);
  for (const stroke of strokes) line(page, stroke.points.map(onPage));
  return `data:image/png;base64,${btoa(strFromU8(page.encode(), true))}`;
}
