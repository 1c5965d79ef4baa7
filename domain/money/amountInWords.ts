import { toCurrency as inEnglish } from 'to-words/en-IN';
import { toWords as gu } from 'to-words/gu-IN';
import { toWords as hi } from 'to-words/hi-IN';
import { toWords as kn } from 'to-words/kn-IN';
import { toWords as mr } from 'to-words/mr-IN';
import { toWords as ta } from 'to-words/ta-IN';

import type { Language } from '../core/languages';
import { RUPEE } from './amount';

/**
 * The library knows 1 to 99, but joins larger numbers word by word: 101 in Tamil comes out as
 * ஒன்று நூறு ஒன்று, and 1,100 in Hindi as एक हज़ार सौ. So each language's joining is told here.
 */
interface Grammar {
  small: (count: number) => string;
  hundreds: string;
  thousand: string;
  lakh: string;
  crore: string;
  /** The form that a part takes when another follows it. */
  linked?: (part: string) => string;
  /** Sound changes across the whole phrase. */
  joined?: (phrase: string) => string;
  rupee: [one: string, many: string];
  paise: string;
  only: string;
}

const grammars: Record<Exclude<Language, 'en'>, Grammar> = {
  hi: {
    small: (count) => ({ 51: 'इक्यावन', 91: 'इक्यानवे' })[count] ?? hi(count),
    hundreds: 'एक सौ,दो सौ,तीन सौ,चार सौ,पांच सौ,छह सौ,सात सौ,आठ सौ,नौ सौ',
    thousand: 'हज़ार',
    lakh: 'लाख',
    crore: 'करोड़',
    rupee: ['रुपया', 'रुपये'],
    paise: 'पैसे',
    only: 'मात्र',
  },
  gu: {
    small: gu,
    hundreds: 'એકસો,બસો,ત્રણસો,ચારસો,પાંચસો,છસો,સાતસો,આઠસો,નવસો',
    thousand: 'હજાર',
    lakh: 'લાખ',
    crore: 'કરોડ',
    joined: (phrase) => phrase.replace('રૂપિયો પૂરા', 'રૂપિયો પૂરો'),
    rupee: ['રૂપિયો', 'રૂપિયા'],
    paise: 'પૈસા',
    only: 'પૂરા',
  },
  mr: {
    small: mr,
    hundreds: 'एकशे,दोनशे,तीनशे,चारशे,पाचशे,सहाशे,सातशे,आठशे,नऊशे',
    thousand: 'हजार',
    lakh: 'लाख',
    crore: 'कोटी',
    joined: (phrase) => phrase.replace('एकशे रुपये', 'शंभर रुपये'),
    rupee: ['रुपया', 'रुपये'],
    paise: 'पैसे',
    only: 'फक्त',
  },
  kn: {
    small: kn,
    hundreds: 'ನೂರು,ಇನ್ನೂರು,ಮುನ್ನೂರು,ನಾನೂರು,ಐನೂರು,ಆರುನೂರು,ಏಳುನೂರು,ಎಂಟುನೂರು,ಒಂಬೈನೂರು',
    thousand: 'ಸಾವಿರ',
    lakh: 'ಲಕ್ಷ',
    crore: 'ಕೋಟಿ',
    linked: (part) => part.replace(/ನೂರು$/, 'ನೂರ').replace(/(ಸಾವಿರ|ಲಕ್ಷ)$/, '$1ದ'),
    rupee: ['ರೂಪಾಯಿ', 'ರೂಪಾಯಿಗಳು'],
    paise: 'ಪೈಸೆ',
    only: 'ಮಾತ್ರ',
  },
  ta: {
    small: ta,
    hundreds: 'நூறு,இருநூறு,முந்நூறு,நானூறு,ஐந்நூறு,அறுநூறு,எழுநூறு,எண்ணூறு,தொள்ளாயிரம்',
    thousand: 'ஆயிரம்',
    lakh: 'லட்சம்',
    crore: 'கோடி',
    linked: (part) => part.replace(/று$/, 'ற்று').replace(/ம்$/, 'த்து').replace(/கோடி$/, 'கோடியே'),
    joined: (phrase) =>
      phrase
        .replace(/(தி|றி) ஒன்று ஆயிர/, '$1 ஓராயிர')
        .replace(/(^| )ஒன்று ஆயிர/, '$1ஆயிர')
        .replace(/(\S+)ு ஆயிர/, (whole, stem) => (stem === 'லட்சத்த' ? whole : `${stem}ாயிர`))
        .replace(/ஒன்று (லட்ச|கோடி)/g, 'ஒரு $1')
        .replace(/^ஒன்று ரூபாய்/, 'ஒரு ரூபாய்'),
    rupee: ['ரூபாய்', 'ரூபாய்'],
    paise: 'பைசா',
    only: 'மட்டும்',
  },
};

function spell(count: number, grammar: Grammar): string {
  const crores = Math.floor(count / 1_00_00_000);
  const lakhs = Math.floor(count / 1_00_000) % 100;
  const thousands = Math.floor(count / 1000) % 100;
  const parts = [
    crores && `${spell(crores, grammar)} ${grammar.crore}`,
    lakhs && `${grammar.small(lakhs)} ${grammar.lakh}`,
    thousands && `${grammar.small(thousands)} ${grammar.thousand}`,
    grammar.hundreds.split(',')[(Math.floor(count / 100) % 10) - 1],
    count % 100 && grammar.small(count % 100),
  ].filter((part) => typeof part === 'string');
  return parts
    .map((part, index) => (index < parts.length - 1 && grammar.linked?.(part)) || part)
    .join(' ');
}

/** As on a cheque, in lakhs: `One Lakh Rupees Only`. */
export function amountInWords(amountPaise: number, language: Language): string {
  if (language === 'en') return inEnglish(amountPaise / RUPEE);
  const grammar = grammars[language];
  const rupees = Math.floor(amountPaise / RUPEE);
  const paise = amountPaise % RUPEE;
  const phrase = [
    spell(rupees, grammar) || grammar.small(0),
    grammar.rupee[rupees === 1 ? 0 : 1],
    ...(paise ? [grammar.small(paise), grammar.paise] : []),
    grammar.only,
  ].join(' ');
  return grammar.joined?.(phrase) ?? phrase;
}
