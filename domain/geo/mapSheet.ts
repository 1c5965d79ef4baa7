/** In the order in which they are drawn. No border is among them, and none may be added. */
export const mapLayers = ['towns', 'water', 'rivers', 'railways', 'roads'] as const;
export type MapLayer = (typeof mapLayers)[number];

export const isAreaLayer = (layer: MapLayer): boolean => layer === 'towns' || layer === 'water';

/** The bundled map is kept as tiles of this zoom, about 550 km across, and decoded one by one. */
export const SHEET_ZOOM = 6;
/** The units across a sheet or a tile. */
export const TILE_EXTENT = 4096;

export type Shape = [x: number, y: number][];
export type Sheet = Partial<Record<MapLayer, string>>;

/** Each point is written as its step from the one before. */
export const encodeShapes = (shapes: Shape[]): string =>
  shapes
    .map((shape) =>
      shape
        .map(([x, y], index) => {
          const [lastX, lastY] = shape[index - 1] ?? [0, 0];
          return `${(x - lastX).toString(36)},${(y - lastY).toString(36)}`;
        })
        .join(' '),
    )
    .join(';');

export const decodeShapes = (text: string): Shape[] =>
  text.split(';').map((shape) => {
    let x = 0;
    let y = 0;
    return shape.split(' ').map((step) => {
      x += parseInt(step, 36);
      y += parseInt(step.slice(step.indexOf(',') + 1), 36);
      return [x, y];
    });
  });
