import fc from 'fast-check';

import { distanceKm } from '../geo/distance';
import { tilePaths } from '../geo/mapTiles';
import { cameraShowing, MAX_ZOOM, tilesIn } from '../geo/mapView';
import { project } from '../geo/mercator';
import { firstSpan, nearbyPlaces, readRing } from './nearby';
import { clusterPins } from './pins';

const jaipur = { lat: 26.9175, lon: 75.8037 };
const anything = { type: 'all', sect: 'all' };
const screen = { width: 360, height: 420 };

const placeAt = (id, northKm, eastKm, more = {}) => ({
  id: String(id),
  type: 'mandir',
  sect: 'digambar',
  lat: jaipur.lat + northKm / 111.2,
  lon: jaipur.lon + eastKm / 99.1,
  ...more,
});
const idsOf = (rows) => rows.map((row) => row.place.id);

async function search(places, filter) {
  const read = [];
  const readBox = async ({ south, north, west, east }) => {
    const found = places.filter(
      (p) => p.lat >= south && p.lat < north && p.lon >= west && p.lon < east,
    );
    read.push(...found);
    return found;
  };
  const rings = [];
  const steps = [];
  for (let span = firstSpan; span; span = steps.at(-1).next) {
    rings.push(await readRing(jaipur, span, readBox));
    steps.push(nearbyPlaces(jaipur, rings, filter));
  }
  return { steps, read, result: steps.at(-1) };
}

const offset = fc.oneof(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -1200, max: 1200 }));
const scattered = fc
  .array(fc.tuple(offset, offset), { maxLength: 80 })
  .map((offsets) => offsets.map(([north, east], id) => placeAt(id, north / 10, east / 10)));

test('haversine gives the known distance from Delhi to Mumbai', () => {
  expect(distanceKm({ lat: 28.6139, lon: 77.209 }, { lat: 19.076, lon: 72.8777 })).toBeCloseTo(
    1148,
    0,
  );
});

test('growing boxes list what a full scan would, and never reorder a row', () =>
  fc.assert(
    fc.asyncProperty(scattered, async (places) => {
      const distances = places.map((place) => distanceKm(jaipur, place)).sort((a, b) => a - b);
      const expected = distances.filter((km) => km <= (distances[0] <= 25 ? 25 : 100));
      const { steps, read, result } = await search(places, anything);
      expect(result.rows).toHaveLength(expected.length);
      for (const { rows } of steps) {
        expect(rows.map((row) => row.distanceKm)).toEqual(expected.slice(0, rows.length));
      }
      if (!result.widened) expect(new Set(read).size).toBe(read.length);
    }),
    { seed: 7 },
  ));

test.each([25, 100])(
  'a range of %d km has all its rim, and no city beyond it is read',
  async (km) => {
    const rim = (name, radius) =>
      Array.from({ length: 360 }, (_, step) =>
        placeAt(`${name}-${step}`, radius * Math.sin(step), radius * Math.cos(step)),
      );
    const { read, result } = await search(
      [...rim('in', km * 0.99), ...rim('out', km * 1.16)],
      anything,
    );
    expect(result.rows).toHaveLength(360);
    expect(read).toHaveLength(360);
  },
);

test('the range widens to 100 km only when nothing that matches is within 25', async () => {
  const places = [
    placeAt('near', 3, 0),
    placeAt('far', 60, 0),
    placeAt('corner', 22, 22, { type: 'gaushala', sect: null }),
    placeAt('beyond', 101, 0, { type: 'gaushala', sect: null }),
  ];
  const all = (await search(places, anything)).result;
  expect([idsOf(all.rows), all.widened, all.radiusKm]).toEqual([['near'], false, 25]);
  const cows = (await search(places, { type: 'gaushala', sect: 'all' })).result;
  expect([idsOf(cows.rows), cows.widened, cows.radiusKm]).toEqual([['corner'], true, 100]);
});

describe('the map', () => {
  test('opens with every row under exactly one pin', () =>
    fc.assert(
      fc.asyncProperty(scattered, async (places) => {
        const { rows } = (await search(places, anything)).result;
        const points = [jaipur, ...rows.map((row) => row.place)].map(project);
        const pins = clusterPins(rows)({ ...cameraShowing(points, screen), ...screen });
        expect(pins.flatMap((pin) => idsOf(pin.rows)).sort()).toEqual(idsOf(rows).sort());
      }),
      { seed: 7 },
    ));

  test('knows that no zoom parts two trusts in one compound', () => {
    const rows = [placeAt('mandir', 0, 0), placeAt('dharmshala', 0, 0)].map((place) => ({
      place,
      distanceKm: 0,
    }));
    const [pin] = clusterPins(rows)({ ...project(jaipur), zoom: MAX_ZOOM, ...screen });
    expect([pin.rows.length, pin.partsAtZoom]).toEqual([2, null]);
  });

  test('has the sea at Mumbai and none at Jaipur', () => {
    const layersAt = (point) =>
      tilesIn({ ...project(point), zoom: 10, ...screen }).flatMap(({ zoom, x, y }) =>
        Object.keys(tilePaths(zoom, x, y)),
      );
    expect(layersAt({ lat: 18.95, lon: 72.83 })).toContain('water');
    expect(layersAt(jaipur)).toContain('roads');
    expect(layersAt(jaipur)).not.toContain('water');
  });
});
