import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import {
  decodeShapes,
  isAreaLayer,
  mapLayers,
  SHEET_ZOOM,
  TILE_EXTENT,
  type MapLayer,
  type Sheet,
} from './mapSheet';
import { unproject } from './mercator';
import table from './tables/map.table.json';

const sheets: Record<string, Sheet | undefined> = table;
const openSheets = new Map<string, GeoJSONVT>();

function featuresOfSheet(column: number, row: number): Feature[] {
  const across = 2 ** SHEET_ZOOM;
  return mapLayers.flatMap((layer): Feature[] => {
    const encoded = sheets[`${column}/${row}`]?.[layer];
    if (!encoded) return [];
    const coordinates = decodeShapes(encoded).map((shape) =>
      shape.map(([x, y]) => {
        const { lat, lon } = unproject({
          x: (column + x / TILE_EXTENT) / across,
          y: (row + y / TILE_EXTENT) / across,
        });
        return [lon, lat];
      }),
    );
    // Each ring stands alone: areas are filled even-odd, which is what makes a ring a hole.
    const geometry: Feature['geometry'] = isAreaLayer(layer)
      ? { type: 'MultiPolygon', coordinates: coordinates.map((ring) => [ring]) }
      : { type: 'MultiLineString', coordinates };
    return [{ type: 'Feature', id: layer, properties: null, geometry }];
  });
}

function openSheet(column: number, row: number): GeoJSONVT {
  const key = `${column}/${row}`;
  const sheet =
    openSheets.get(key) ??
    new GeoJSONVT(
      { type: 'FeatureCollection', features: featuresOfSheet(column, row) },
      { extent: TILE_EXTENT, maxZoom: 18, indexMaxZoom: 0, buffer: 16 },
    );
  openSheets.set(key, sheet);
  return sheet;
}

/** One SVG path for each layer of a tile, whose zoom is at least the sheets' own. */
export function tilePaths(zoom: number, x: number, y: number): Partial<Record<MapLayer, string>> {
  const levels = zoom - SHEET_ZOOM;
  const features = openSheet(x >> levels, y >> levels).getTile(zoom, x, y)?.features ?? [];
  return Object.fromEntries(
    features.map(({ id, geometry }) => [
      id,
      geometry.map((shape) => `M${shape.join('L')}`).join(''),
    ]),
  );
}
