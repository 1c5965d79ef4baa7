import {
  CANVAS_SHAPE,
  IDOL_SHAPE,
  LARGEST_IDOL,
  SMALLEST_IDOL,
  type Layout,
  type PlacedIdol,
} from './layout';

// The top step of every background.
const ALTAR = 0.87;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

export const heightOf = (scale: number): number => (scale * IDOL_SHAPE) / CANVAS_SHAPE;

export function withinCanvas(idol: PlacedIdol): PlacedIdol {
  const scale = clamp(idol.scale, SMALLEST_IDOL, LARGEST_IDOL);
  const x = clamp(idol.x, scale / 2, 1 - scale / 2);
  const y = clamp(idol.y, heightOf(scale) / 2, 1 - heightOf(scale) / 2);
  return { idolId: idol.idolId, x, y, scale };
}

const seat = (x: number, base: number, scale: number) => ({
  x,
  y: base - heightOf(scale) / 2,
  scale,
});

// As on a temple's vedi: the main idol, one on each side, and then tiers of small ones.
const seats = [
  seat(0.5, ALTAR, 0.42),
  seat(0.19, ALTAR, 0.22),
  seat(0.81, ALTAR, 0.22),
  ...[0.58, 0.34, 1].flatMap((base) =>
    [0.12, 0.88, 0.26, 0.74, 0.38, 0.62, 0.5].map((x) => seat(x, base, SMALLEST_IDOL)),
  ),
];

/** Seats an idol at the first free place; one that is already there stays where it is. */
export function placeIdol(layout: Layout, idolId: string): Layout {
  const { idols } = layout;
  const free = seats.find(({ x, y }) =>
    idols.every((idol) => Math.hypot(idol.x - x, idol.y - y) > 0.05),
  );
  if (!free || idols.some((idol) => idol.idolId === idolId)) return layout;
  return { ...layout, idols: [...idols, withinCanvas({ idolId, ...free })] };
}

export const changeIdol = (layout: Layout, changed: PlacedIdol): Layout => ({
  ...layout,
  idols: layout.idols.map((idol) =>
    idol.idolId === changed.idolId ? withinCanvas(changed) : idol,
  ),
});

/** Grows or shrinks from the base, so that an idol stays on its step. */
export function resized(idol: PlacedIdol, by: number): PlacedIdol {
  const scale = clamp(idol.scale + by, SMALLEST_IDOL, LARGEST_IDOL);
  return { ...idol, scale, y: idol.y - heightOf(scale - idol.scale) / 2 };
}

export const removeIdol = (layout: Layout, idolId: string): Layout => ({
  ...layout,
  idols: layout.idols.filter((idol) => idol.idolId !== idolId),
});
