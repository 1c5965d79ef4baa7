export const asKey = (typed: string): string => typed.toLowerCase().replace(/[^a-z]/g, '');

const otherNames = new Map(
  Object.entries({
    stuti: 'stotra stotram stava prayer paath path',
    bhajan: 'stavan aarti arti sajjhay pad',
    scripture: 'shastra granth agam sutra',
    digambar: 'digambara digamber',
    shwetambar: 'shwetambara shwetamber shvetambar shvetambara swetambar svetambara',
    all: 'both common',
    pra: 'prakrit ardhamagadhi',
    sa: 'sanskrit',
    apa: 'apabhramsha',
    hi: 'hindi',
    gu: 'gujarati',
    mr: 'marathi',
    kn: 'kannada',
    ta: 'tamil',
    en: 'english',
  }).flatMap(([code, names]) => names.split(' ').map((name) => [name, code] as const)),
);

/** A category, sect or language as people write it: `Stotra`, `Shvetambara`, `Sanskrit`. */
export const readChoice = (typed: string): string => otherNames.get(asKey(typed)) ?? asKey(typed);
