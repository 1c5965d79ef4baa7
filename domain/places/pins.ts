import Supercluster from 'supercluster';

import { cornersOf, MAX_ZOOM, MIN_ZOOM, TILE_SIZE, type MapView } from '../geo/mapView';
import { project, unproject, type WorldPoint } from '../geo/mercator';
import type { NearbyPlace } from './nearby';

/** Pins nearer than this, in points, would cover each other. */
const CROWDED = 38;

export interface Pin {
  at: WorldPoint;
  /** Nearest first. More than one makes a cluster. */
  rows: [NearbyPlace, ...NearbyPlace[]];
  /** The zoom at which a cluster comes apart. Null when none will do: a temple and its own dharmshala. */
  partsAtZoom: number | null;
}

/** Groups the list's rows once, and then gives the pins of any view. */
export function clusterPins(rows: NearbyPlace[]): (view: MapView) => Pin[] {
  const index = new Supercluster<{ row: NearbyPlace }, object>({
    radius: CROWDED,
    extent: TILE_SIZE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(
    rows.map((row) => ({
      type: 'Feature',
      properties: { row },
      geometry: { type: 'Point', coordinates: [row.place.lon, row.place.lat] },
    })),
  );

  return (view) => {
    const [from, to] = cornersOf(view);
    const { lat: north, lon: west } = unproject(from);
    const { lat: south, lon: east } = unproject(to);
    return index
      .getClusters([west, south, east, north], view.zoom)
      .flatMap(({ geometry, properties }): Pin | [] => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        const at = project({ lat, lon });
        if ('row' in properties) return { at, rows: [properties.row], partsAtZoom: null };
        const [nearest, ...others] = index
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf) => leaf.properties.row)
          .sort((a, b) => a.distanceKm - b.distanceKm);
        const zoom = index.getClusterExpansionZoom(properties.cluster_id);
        const partsAtZoom = zoom <= MAX_ZOOM ? zoom : null;
        return nearest ? { at, rows: [nearest, ...others], partsAtZoom } : [];
      });
  };
}
