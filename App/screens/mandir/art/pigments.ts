import type { BodyColour } from '@domain/panchang/tirthankaras';

/** A shrine keeps its own colours in both themes. */
export const pigments = {
  gold: '#E8B23F',
  paleGold: '#FFE7A3',
  deepGold: '#A06A14',
  maroon: '#6B1A1A',
  ruby: '#C2272D',
  emerald: '#1E8A5A',
  marble: '#F7F1E6',
  marbleShade: '#D8CBB5',
};

export interface Stone {
  light: string;
  shade: string;
  carving: string;
}

export const stones: Record<BodyColour, Stone> = {
  golden: { light: '#FBDC84', shade: '#D59A2B', carving: '#85550E' },
  red: { light: '#E8826B', shade: '#B5432F', carving: '#6A1E13' },
  white: { light: '#FFFFFF', shade: '#E2DACB', carving: '#857863' },
  green: { light: '#6DBB92', shade: '#2C7654', carving: '#123F2A' },
  blue: { light: '#7BA3DD', shade: '#365C9F', carving: '#172E58' },
  black: { light: '#686A75', shade: '#33343C', carving: '#0E0E12' },
};
