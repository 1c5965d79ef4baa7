const by = (author: string, authorNative: string, century: number | null) => ({
  author,
  authorNative,
  century,
});

/** Authors as tradition names them. A century is left out where it is disputed. */
export const authors = {
  anandghan: by('Anandghan', 'आनंदघन', 17),
  bhadrabahu: by('Bhadrabahu Swami', 'भद्रबाहु स्वामी', null),
  bhagchand: by('Bhagchand', 'भागचंद', 19),
  bhudhardas: by('Bhudhardas', 'भूधरदास', 18),
  budhjan: by('Budhjan', 'बुधजन', 19),
  daulatram: by('Daulatram', 'दौलतराम', 19),
  dyanatrai: by('Dyanatrai', 'द्यानतराय', 18),
  ganadharas: by('The Ganadharas', 'गणधर भगवंत', null),
  haribhadra: by('Haribhadra Suri', 'हरिभद्र सूरि', 8),
  manatunga: by('Acharya Manatunga', 'आचार्य मानतुंग', 7),
  udayratna: by('Udayratna', 'उदयरत्न', 18),
  umaswami: by('Acharya Umaswami', 'आचार्य उमास्वामी', null),
  umaswati: by('Vachak Umaswati', 'वाचक उमास्वाति', null),
};
