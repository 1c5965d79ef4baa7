import { splitByScript } from '../core/scripts';
import { regionName } from './states';
import indiaTable from './tables/indiaTowns.table.json';
import { readTownRow } from './townTable';

test.each(Object.entries({ hi: 'devanagari', gu: 'gujarati', kn: 'kannada', ta: 'tamil' }))(
  "every town's state has a name in %s",
  (language, script) => {
    const names = indiaTable.rows.map((row) => regionName(readTownRow(row).town.region, language));
    expect(splitByScript(names.join()).map((run) => run.script)).toEqual([script]);
  },
);
