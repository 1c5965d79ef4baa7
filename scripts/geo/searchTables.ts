// Rebuilds the town and pincode tables: npx tsx scripts/geo/searchTables.ts
import { localitiesOf } from './localities';
import { pincodeTable, readPincodeAreas } from './pincodes';
import { withPostTowns } from './postTowns';
import { writeTable } from './tableFile';
import { readTowns, townTable } from './towns';

const { india: listed, world } = readTowns();
const india = withPostTowns(listed, readPincodeAreas(listed));
const areas = readPincodeAreas(india);
writeTable('indiaTowns', townTable(india));
writeTable('worldCities', townTable(world));
writeTable('localities', townTable(localitiesOf(areas)));
writeTable('pincodes', pincodeTable(areas));
