import { INDIA_ZONE } from '../core/time';
import { distanceKm } from './distance';
import { readPincode } from './pincodeText';
import table from './tables/pincodes.table.json';
import type { Town } from './town';

/** By a pincode's first three digits, one line for each town: `name|state|codes|local names`. */
const districts: Record<string, string | undefined> = table;

function pincodesOfDistrict(prefix: string): Town[] {
  return (districts[prefix]?.split('\n') ?? []).flatMap((line) => {
    const [name = '', region = '', codes = '', ...localNames] = line.split('|');
    // Each is the last three digits, then the latitude and longitude in thousandths of a degree.
    return codes.split(' ').map((code) => ({
      name,
      region,
      localNames,
      zone: INDIA_ZONE,
      pincode: prefix + code.slice(0, 3),
      lat: Number(code.slice(3, 8)) / 1000,
      lon: Number(code.slice(8, 13)) / 1000,
      approximate: code.endsWith('~'),
    }));
  });
}

/** The area with the least total `difference` from all the others. */
function mostTypical(areas: Town[], difference: (a: Town, b: Town) => number): Town | undefined {
  const totals = areas.map((area) =>
    areas.reduce((sum, other) => sum + difference(area, other), 0),
  );
  return areas[totals.indexOf(Math.min(...totals))];
}

/** Some pincodes in use are in no source. Those are placed among the codes that begin like them. */
export function locatePincode(text: string): Town | null {
  const pincode = readPincode(text);
  if (!pincode) return null;
  const district = pincodesOfDistrict(pincode.slice(0, 3));
  const exact = district.find((area) => area.pincode === pincode);
  if (exact) return exact;

  const neighbours = [5, 4]
    .map((digits) => district.filter((area) => area.pincode?.startsWith(pincode.slice(0, digits))))
    .find((areas) => areas.length > 0);
  const middle = mostTypical(neighbours ?? district, distanceKm);
  const mainTown = mostTypical(district, (a, b) => Number(a.name !== b.name));
  if (!middle || !mainTown) return null;
  return { ...mainTown, lat: middle.lat, lon: middle.lon, pincode, approximate: true };
}
