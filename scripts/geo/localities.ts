import { groupBy } from './groupBy';
import type { PincodeArea } from './pincodes';
import { unlistedTown, type SourceTown } from './towns';

export const METRO_PEOPLE = 1_000_000;

/** Post offices with longer names are mostly called after a building, an office or a road. */
const quarterName = /^[A-Z][a-z]{3,}( (Nagar|Vihar|Bagh|Chowk|Ganj|Park|Garden|Hill|Parle))?$/;
const institution = /^(Airport|Collectorate|Secretariat|Rajbhavan|University|Null)/;

/** The quarters of the largest cities, named by their post offices and placed by their pincodes. */
export function localitiesOf(areas: PincodeArea[]): SourceTown[] {
  const quarters = areas.flatMap(({ town: city, officeNames, lat, lon }) => {
    if (!city || city.people < METRO_PEOPLE || city.localNames.length === 0) return [];
    return officeNames
      .map((name) => name.replace(/ (East|West|North|South|Bazar)$/, ''))
      .filter((name) => quarterName.test(name) && !institution.test(name) && name !== city.name)
      .map((name) => ({ name, region: city.name, lat, lon }));
  });
  return groupBy(quarters, ({ name, region }) => name + region).map(([quarter]) =>
    unlistedTown(quarter),
  );
}
