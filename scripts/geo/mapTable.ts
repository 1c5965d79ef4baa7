// Rebuilds the map: npx tsx scripts/geo/mapTable.ts <Natural Earth's folder of shapefiles>
import path from 'node:path';

import { program } from 'commander';
import GeoJSONVT from 'geojson-vt';
import { read } from 'shapefile';

import {
  encodeShapes,
  mapLayers,
  SHEET_ZOOM,
  TILE_EXTENT,
  type MapLayer,
  type Sheet,
} from '@domain/geo/mapSheet';
import { project } from '@domain/geo/mercator';

import { writeTable } from './tableFile';

const shapefiles: Record<MapLayer, string[]> = {
  towns: ['cultural/ne_10m_urban_areas'],
  water: ['physical/ne_10m_ocean', 'physical/ne_10m_lakes'],
  rivers: ['physical/ne_10m_rivers_lake_centerlines'],
  railways: ['cultural/ne_10m_railroads'],
  roads: ['cultural/ne_10m_roads'],
};

const northWest = project({ lat: 36, lon: 67 });
const southEast = project({ lat: 5, lon: 97.5 });
const sheetAt = (position: number) => Math.floor(position * 2 ** SHEET_ZOOM);

async function buildMap(folder: string): Promise<void> {
  const sheets: Record<string, Sheet> = {};
  for (const layer of mapLayers) {
    const files = await Promise.all(shapefiles[layer].map((name) => read(path.join(folder, name))));
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: files.flatMap((file) => file.features) },
      { extent: TILE_EXTENT, tolerance: 1, buffer: 16, indexMaxZoom: 0 },
    );
    for (let x = sheetAt(northWest.x); x <= sheetAt(southEast.x); x++) {
      for (let y = sheetAt(northWest.y); y <= sheetAt(southEast.y); y++) {
        const features = index.getTile(SHEET_ZOOM, x, y)?.features ?? [];
        const shapes = features.flatMap((feature) => (feature.type === 1 ? [] : feature.geometry));
        if (shapes.length > 0) (sheets[`${x}/${y}`] ??= {})[layer] = encodeShapes(shapes);
      }
    }
  }
  writeTable('map', sheets);
}

void program.argument('<folder>', 'holds physical/ and cultural/').action(buildMap).parseAsync();
