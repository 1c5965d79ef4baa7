import type { Sect } from '../../core/sects';
import { type Lineage, tirthankaras } from '../tirthankaras';
import { composed, words } from '../words';
import { kalyanakDates } from './kalyanakDates';
import type { LunarDate, YearlyRule } from './rule';

const KALYANAK = words('Kalyanak', 'कल्याणक', 'કલ્યાણક', 'कल्याणक', 'ಕಲ್ಯಾಣ', 'கல்யாணம்');

const events = [
  {
    id: 'garbha',
    name: words('Garbha', 'गर्भ', 'ગર્ભ', 'गर्भ', 'ಗರ್ಭ', 'கர்ப்ப'),
    shwetambar: words('Chyavan', 'च्यवन', 'ચ્યવન', 'च्यवन', 'ಚ್ಯವನ', 'ச்யவன'),
  },
  { id: 'janma', name: words('Janma', 'जन्म', 'જન્મ', 'जन्म', 'ಜನ್ಮ', 'ஜன்ம') },
  {
    id: 'diksha',
    name: words('Diksha', 'दीक्षा', 'દીક્ષા', 'दीक्षा', 'ದೀಕ್ಷಾ', 'தீட்சா'),
    digambar: words('Tap', 'तप', 'તપ', 'तप', 'ದೀಕ್ಷಾ', 'தீட்சா'),
  },
  {
    id: 'kevaljnana',
    name: words('Kevalgyan', 'केवलज्ञान', 'કેવળજ્ઞાન', 'केवलज्ञान', 'ಕೇವಲಜ್ಞಾನ', 'கேவலஞான'),
  },
  { id: 'moksha', name: words('Moksha', 'मोक्ष', 'મોક્ષ', 'मोक्ष', 'ಮೋಕ್ಷ', 'மோட்ச') },
];

const isSameDate = (one: LunarDate, other: LunarDate | undefined) =>
  one.month === other?.month && one.paksha === other.paksha && one.tithi === other.tithi;

/** A sect's 120 kalyanaks or, for those of neither sect, the ones on whose tithi both agree. */
export function kalyanaksOf(sect: Sect): YearlyRule[] {
  const lineage: Lineage = sect === 'other' ? 'digambar' : sect;
  return tirthankaras[lineage].flatMap((jina, row) =>
    events.flatMap((event, column): YearlyRule[] => {
      const on = kalyanakDates[lineage][row]?.[column];
      if (!on || (sect === 'other' && !isSameDate(on, kalyanakDates.shwetambar[row]?.[column]))) {
        return [];
      }
      const name = (sect !== 'other' && event[sect]) || event.name;
      const title = composed((lang) => `${jina.name[lang]} ${name[lang]} ${KALYANAK[lang]}`);
      const id = `tirthankar-${jina.number}-${event.id}`;
      return [{ id, kind: 'kalyanak', title, timing: { on } }];
    }),
  );
}
