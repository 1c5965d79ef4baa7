import { distanceKm } from '@domain/geo/distance';
import { spell } from '@domain/geo/townSpellings';

import { METRO_PEOPLE } from './localities';
import type { PincodeArea } from './pincodes';
import { unlistedTown, type SourceTown } from './towns';

const FURTHEST_KM = 60;

/** How far apart two records of one town may lie. The more alike their names, the further. */
function leewayKm(seat: string, town: SourceTown): number {
  const names = [town.name, ...town.commonNames];
  if (names.some((name) => spell(name).consonants === spell(seat).consonants)) return FURTHEST_KM;
  // Such as "Pali Marwar".
  return names.some((name) => seat.startsWith(name)) ? 20 : 1;
}

/** GeoNames lacks many a district's or taluk's seat, such as Mahesana. The postal file names them. */
export function withPostTowns(listed: SourceTown[], areas: PincodeArea[]): SourceTown[] {
  const towns = listed.map((town) => ({ ...town }));
  for (const { seat, state, town: city } of areas) {
    if (!seat || (city?.people ?? 0) >= METRO_PEOPLE) continue;
    const same = towns
      .filter((town) => distanceKm(seat, town) < FURTHEST_KM)
      .find((town) => distanceKm(seat, town) < leewayKm(seat.name, town));
    if (same) same.rareNames = [...same.rareNames, seat.name];
    else towns.push(unlistedTown({ ...seat, region: state }));
  }
  return towns;
}
