import { distanceKm } from './distance';
import { nearestTown } from './nearestTown';
import { locatePincode } from './pincodes';
import indiaTable from './tables/indiaTowns.table.json';
import { townName } from './town';
import { suggestTowns } from './townSearch';
import { spell } from './townSpellings';
import { readTownRow } from './townTable';

const first = (text, options?) => {
  const [town] = suggestTowns(text, options);
  return town && `${town.name}, ${town.region}`;
};

describe('pincodes', () => {
  // India Post's own coordinates.
  test.each([
    ['302001', 'Jaipur', 26.9175, 75.8037],
    ['400002', 'Mumbai', 18.9455, 72.8285],
    ['110006', 'Delhi', 28.6565, 77.2263],
    ['364270', 'Palitana', 21.5247, 71.8157],
    ['825329', 'Shikharji', 23.9295, 86.1548],
    ['573135', 'Shravanabelagola', 12.8574, 76.4876],
  ])('%s falls within 5 km of %s', (pincode, name, lat, lon) => {
    const area = locatePincode(pincode);
    expect(area).toMatchObject({ name, pincode, approximate: false });
    expect(distanceKm(area, { lat, lon })).toBeLessThan(5);
  });

  test('a code in no source is placed among its neighbours, and says so', () => {
    const area = locatePincode('600079');
    expect(area).toMatchObject({ name: 'Chennai', pincode: '600079', approximate: true });
    expect(distanceKm(area, { lat: 13.094, lon: 80.279 })).toBeLessThan(20);
  });

  test.each([
    ['180001', 'Jammu', 32.73, 74.86],
    ['194101', 'Leh', 34.16, 77.58],
  ])('%s, whose whole district has no centroid, is placed at %s', (pincode, name, lat, lon) => {
    const area = locatePincode(pincode);
    expect(area).toMatchObject({ name, approximate: true });
    expect(distanceKm(area, { lat, lon })).toBeLessThan(5);
  });

  test.each(['302 001', '३०२००१', '૩૦૨૦૦૧', '೩೦೨೦೦೧', ' 302-001 ', 'Jaipur - 302001'])(
    '%p is read as 302001',
    (text) => expect(suggestTowns(text)).toMatchObject([{ pincode: '302001' }]),
  );

  test.each(['', '30200', '3020011', '000000', '999999', ':', '|', '🙏'])(
    '%p finds nothing',
    (text) => expect(suggestTowns(text)).toEqual([]),
  );
});

describe('towns', () => {
  const spellings = {
    'Jaipur, Rajasthan': ['jaipur ', 'JAIPUR', 'jaip', 'जयपुर', 'જયપુર', 'ಜೈಪುರ', 'Jaipur Rajasthan'],
    'Mumbai, Maharashtra': ['Mum', 'Bombay', 'मुम्बई', 'बंबई', 'மும்பை'],
    'Bengaluru, Karnataka': ['Bangalore', 'बैंगलोर', 'ಬೆಂಗಳೂರು'],
    'Ahmedabad, Gujarat': ['Amdavad', 'અમદાવાદ', 'Ahemdabad'],
    'Shikharji, Jharkhand': ['Shikharji', 'Sammed Shikhar', 'सम्मेद शिखरजी'],
    'Mahavirji, Rajasthan': ['Mahavirji', 'Shri Mahaveer Ji', 'श्री महावीरजी'],
    'Pawapuri, Bihar': ['Pawapuri', 'Pavapuri'],
    'Ranakpur, Rajasthan': ['Ranakpur'],
    'Girnar, Gujarat': ['Girnar', 'Girnarji'],
    'Shankheshwar, Gujarat': ['Shankheshwar', 'Sankeswar tirth'],
    'Aurangabad, Bihar': ['Aurangabad, Bihar', 'औरंगाबाद बिहार'],
    'Chhatrapati Sambhajinagar, Maharashtra': ['Aurangabad'],
    // A larger town sounds the same.
    'Patan, Gujarat': ['patan'],
    'Siwana, Rajasthan': ['Siwana'],
    // We list no Indic name for these.
    'Nadiad, Gujarat': ['નડિયાદ'],
    'Neemuch, Madhya Pradesh': ['नीमच'],
    'Ratlam, Madhya Pradesh': ['रतलाम', 'રતલામ'],
    'Navsari, Gujarat': ['નવસારી'],
    'Lalitpur, Uttar Pradesh': ['ललितपुर'],
    'Banswara, Rajasthan': ['बांसवाड़ा'],
    'Ichalkaranji, Maharashtra': ['इचलकरंजी'],
    'Hassan, Karnataka': ['ಹಾಸನ'],
    'Tindivanam, Tamil Nadu': ['திண்டிவனம்'],
    'Vandavasi, Tamil Nadu': ['வந்தவாசி'],
    // Only the postal file has these names.
    'Mahesana, Gujarat': ['Mehsana', 'મહેસાણા', 'मेहसाणा'],
    'Idar, Gujarat': ['Idar'],
    'Sumerpur, Rajasthan': ['सुमेरपुर राजस्थान'],
    'Raj-Nandgaon, Chhattisgarh': ['Rajnandgaon'],
  };
  test.each(Object.entries(spellings).flatMap(([town, all]) => all.map((text) => [text, town])))(
    '%p finds %s',
    (text, town) => expect(first(text)).toBe(town),
  );

  test('towns that share a name are each listed with their state', () => {
    const states = suggestTowns('Bilaspur').map((town) => town.region);
    expect(states).toEqual(expect.arrayContaining(['Chhattisgarh', 'Himachal Pradesh']));
  });

  test('cities abroad come with their time zone, and only when asked for', () => {
    expect(suggestTowns('Leicester', { worldwide: true })[0].zone).toBe('Europe/London');
    expect(first('નૈરોબી', { worldwide: true })).toBe('Nairobi, Kenya');
    expect(first('Portland', { worldwide: true })).toBe('Portland, United States (OR)');
    expect(first('Hyderabad', { worldwide: true })).toBe('Hyderabad, Telangana');
    expect(suggestTowns('Nairobi').map((town) => town.region)).not.toContain('Kenya');
  });

  test('quarters of the largest cities are found only when asked for, and never guessed at', () => {
    expect(first('Ghatkopar', { localities: true })).toBe('Ghatkopar, Mumbai');
    expect(first('सांगानेर', { localities: true })).toBe('Sanganer, Jaipur');
    expect(suggestTowns('Ghatkopar')).toEqual([]);
  });

  test('a town is named in the script of the language', () => {
    const [town] = suggestTowns('Ahmedabad');
    expect(['en', 'mr', 'gu'].map((language) => townName(town, language))).toEqual([
      'Ahmedabad',
      'अहमदाबाद',
      'અમદાવાદ',
    ]);
  });

  test('the table was built with the present fold (else run scripts/geo/searchTables.ts)', () => {
    const entries = new Set(indiaTable.keys.sound.split(' '));
    const stale = indiaTable.rows.flatMap((row, index) => {
      const { name, localNames } = readTownRow(row).town;
      return [name, ...localNames].filter((one) => !entries.has(`${spell(one).sound}:${index}`));
    });
    expect(stale).toEqual([]);
  });

  test.each([
    [26.85, 75.8, 'Jaipur', 'Asia/Kolkata'],
    [21.53, 71.83, 'Palitana', 'Asia/Kolkata'],
    [41.9, -87.7, 'Chicago', 'America/Chicago'],
  ])('%d, %d is in %s', (lat, lon, name, zone) => {
    expect(nearestTown({ lat, lon })).toMatchObject({ name, zone });
  });
});
