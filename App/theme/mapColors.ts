import { use } from 'react';

import type { MapLayer } from '@domain/geo/mapSheet';

import type { Scheme } from './colors';
import { SchemeContext } from './useColors';

const mapColors: Record<Scheme, Record<MapLayer | 'land', string>> = {
  light: {
    land: '#F1EBD9',
    towns: '#F3DFC1',
    water: '#B9D8E8',
    rivers: '#9CC6DE',
    railways: '#BBAE9A',
    roads: '#FFFFFF',
  },
  dark: {
    land: '#181D31',
    towns: '#252840',
    water: '#0E2A44',
    rivers: '#24507A',
    railways: '#454B69',
    roads: '#3D4466',
  },
};

export const useMapColors = () => mapColors[use(SchemeContext)];
