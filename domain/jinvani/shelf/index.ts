import type { SacredText } from '../text';
import { digambarBhaktamar, shwetambarBhaktamar } from './bhaktamar';
import { chattariMangalam } from './chattariMangalam';
import {
  abHumAmarBhaye,
  bhagwantBhajan,
  dekhoJiAdishwar,
  humToKabahun,
  panchParmeshthiAarti,
} from './digambarBhajans';
import { barahBhavana, prabhuPatitPavan } from './digambarPaaths';
import { darshanPath, mahavirashtak } from './digambarStotras';
import { iriyavahiyam } from './iriyavahiyam';
import { annattha, tassaUttari } from './kayotsarga';
import { digambarKhamemi, shwetambarKhamemi } from './khamemi';
import { logassa } from './logassa';
import { namutthunam } from './namutthunam';
import { digambarNavkar, shwetambarNavkar } from './navkar';
import { karemiBhante, panchindiya } from './samayik';
import { sansarDavanal } from './sansarDavanal';
import { kadvaPhal, pasShankheshwara, reJivMan, rishabhJineshwar } from './shwetambarBhajans';
import { digambarTattvartha, shwetambarTattvartha } from './tattvartha';
import { uvasaggaharam } from './uvasaggaharam';

/** Jains of neither sect get each common work in one wording, which the text still names. */
const forOthers = (text: SacredText, id: string): SacredText => ({ ...text, id, sect: 'other' });

/** The texts that come with the app, in the order in which the library lists them. */
export const shelf: readonly SacredText[] = [
  digambarNavkar,
  shwetambarNavkar,
  forOthers(shwetambarNavkar, 'navkar-mantra-other'),
  chattariMangalam,
  digambarBhaktamar,
  shwetambarBhaktamar,
  forOthers(digambarBhaktamar, 'bhaktamar-stotra-other'),
  darshanPath,
  mahavirashtak,
  barahBhavana,
  prabhuPatitPavan,
  uvasaggaharam,
  logassa,
  namutthunam,
  sansarDavanal,
  digambarKhamemi,
  shwetambarKhamemi,
  forOthers(shwetambarKhamemi, 'khamemi-savva-jive-other'),
  digambarTattvartha,
  shwetambarTattvartha,
  forOthers(digambarTattvartha, 'tattvartha-sutra-1-other'),
  panchindiya,
  iriyavahiyam,
  tassaUttari,
  annattha,
  karemiBhante,
  panchParmeshthiAarti,
  abHumAmarBhaye,
  humToKabahun,
  bhagwantBhajan,
  dekhoJiAdishwar,
  rishabhJineshwar,
  pasShankheshwara,
  kadvaPhal,
  reJivMan,
];
