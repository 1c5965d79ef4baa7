import { toCurrency as en } from 'to-words/en-IN';
import { toCurrency as gu } from 'to-words/gu-IN';
import { toCurrency as hi } from 'to-words/hi-IN';
import { toCurrency as kn } from 'to-words/kn-IN';
import { toCurrency as mr } from 'to-words/mr-IN';
import { toCurrency as ta } from 'to-words/ta-IN';

import type { Language } from '../core/languages';
import { RUPEE } from './amount';

const spellers = { en, hi, gu, mr, kn, ta };

export const amountInWords = (paise: number, language: Language): string =>
  spellers[language](paise / RUPEE);
