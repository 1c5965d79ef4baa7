import { toScreen, type MapView, type Size } from './mapView';
import { project } from './mercator';
import indiaTable from './tables/indiaTowns.table.json';
import localityTable from './tables/localities.table.json';
import type { Town } from './town';
import { readTownRow } from './townTable';

const MAX_LABELS = 24;
const LOCALITY_ZOOM = 9;

export interface Footprint extends Size {
  /** Of its middle. */
  left: number;
  top: number;
}

const placed = (rows: string[]) =>
  rows.map(readTownRow).map(({ town }) => ({ town, at: project(town) }));
const towns = placed(indiaTable.rows);
const townsAndLocalities = [...towns, ...placed(localityTable.rows)];

export const overlap = (a: Footprint, b: Footprint): boolean =>
  Math.abs(a.left - b.left) < (a.width + b.width) / 2 &&
  Math.abs(a.top - b.top) < (a.height + b.height) / 2;

/** The largest towns in view whose names cover neither each other nor anything in `taken`. */
export function townLabels(
  view: MapView,
  taken: Footprint[],
  sizeOf: (town: Town) => Size,
): (Footprint & { town: Town })[] {
  const labels: (Footprint & { town: Town })[] = [];
  for (const { town, at } of view.zoom < LOCALITY_ZOOM ? towns : townsAndLocalities) {
    const { left, top } = toScreen(view, at);
    if (left < 0 || left > view.width || top < 0 || top > view.height) continue;
    const size = sizeOf(town);
    // The middle of a city or tirth is often under a pin, so its name may step aside.
    const label = (town.localNames.length > 0 ? [0, 2, -2] : [0])
      .map((lines) => ({ town, left, top: top + lines * size.height, ...size }))
      .find((spot) => ![...taken, ...labels].some((other) => overlap(spot, other)));
    if (label && labels.push(label) === MAX_LABELS) break;
  }
  return labels;
}
