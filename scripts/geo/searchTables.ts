// Rebuilds the town and pincode tables: npx tsx scripts/geo/searchTables.ts
import { localitiesOf } from './localities';
import { pincodeTable, readPincodeAreas } from './pincodes';
import { writeTable } from './tableFile';
import { readTowns, townTable } from './towns';

const { india, world } = readTowns();
const areas = readPincodeAreas(india);
writeTable('indiaTowns', townTable(india));
writeTable('worldCities', townTable(world));
writeTable('localities', townTable(localitiesOf(areas)));
writeTable('pincodes', pincodeTable(areas));
