import { SHEET_ZOOM } from './mapSheet';
import { unproject, worldWidthKm, type WorldPoint } from './mercator';

export const TILE_SIZE = 512;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;
const CLOSEST_FIT_ZOOM = 13;

export interface Camera extends WorldPoint {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A camera and the rectangle, in points, that shows what it sees. */
export type MapView = Camera & Size;

// The functions marked 'worklet' also run on the UI thread, for each frame of a gesture.

function worldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function toScreen(view: MapView, { x, y }: WorldPoint): { left: number; top: number } {
  'worklet';
  return {
    left: (x - view.x) * worldSize(view.zoom) + view.width / 2,
    top: (y - view.y) * worldSize(view.zoom) + view.height / 2,
  };
}

export function dragged({ x, y, zoom }: Camera, right: number, down: number): Camera {
  'worklet';
  return { x: x - right / worldSize(zoom), y: y - down / worldSize(zoom), zoom };
}

/** Scales the map about the spot that lies so far right of and below the middle of the view. */
export function pinched(camera: Camera, scale: number, right: number, down: number): Camera {
  'worklet';
  const zoom = clampZoom(camera.zoom + Math.log2(scale));
  return dragged({ ...dragged(camera, -right, -down), zoom }, right, down);
}

export const pointsPerKm = (camera: Camera): number =>
  worldSize(camera.zoom) / worldWidthKm(unproject(camera).lat);

export function cornersOf(view: MapView): [northWest: WorldPoint, southEast: WorldPoint] {
  const halfWidth = view.width / 2 / worldSize(view.zoom);
  const halfHeight = view.height / 2 / worldSize(view.zoom);
  return [
    { x: view.x - halfWidth, y: view.y - halfHeight },
    { x: view.x + halfWidth, y: view.y + halfHeight },
  ];
}

/** The closest camera that shows every point, with room at the edges for pins and buttons. */
export function cameraShowing(points: WorldPoint[], { width, height }: Size): Camera {
  const spanOf = (values: number[]) => {
    const least = values.reduce((a, b) => Math.min(a, b));
    const most = values.reduce((a, b) => Math.max(a, b));
    return { middle: (least + most) / 2, length: most - least };
  };
  const across = spanOf(points.map(({ x }) => x));
  const down = spanOf(points.map(({ y }) => y));
  const scale = Math.min((width * 0.58) / across.length, (height * 0.74) / down.length);
  const zoom = clampZoom(Math.min(CLOSEST_FIT_ZOOM, Math.log2(scale / TILE_SIZE)));
  return { x: across.middle, y: down.middle, zoom };
}

export interface PlacedTile {
  zoom: number;
  x: number;
  y: number;
  left: number;
  top: number;
  size: number;
}

export function tilesIn(view: MapView): PlacedTile[] {
  const zoom = Math.max(SHEET_ZOOM, Math.floor(view.zoom));
  const across = 2 ** zoom;
  const size = worldSize(view.zoom) / across;
  const [from, to] = cornersOf(view);
  const tiles: PlacedTile[] = [];
  for (let x = Math.floor(from.x * across); x < to.x * across; x++) {
    for (let y = Math.floor(from.y * across); y < to.y * across; y++) {
      tiles.push({ zoom, x, y, size, ...toScreen(view, { x: x / across, y: y / across }) });
    }
  }
  return tiles;
}

/** The longest of 1, 2, 5, 10… km (or tenths of them) that fits in so many points. */
export function roundDistanceKm(camera: Camera, points: number): number {
  const km = points / pointsPerKm(camera);
  const magnitude = 10 ** Math.floor(Math.log10(km));
  return magnitude * ([5, 2].find((step) => step * magnitude <= km) ?? 1);
}
