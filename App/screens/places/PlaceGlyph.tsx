import Svg, { Path } from 'react-native-svg';

import type { PlaceType } from '@domain/places/place';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

// Ionicons has no shikhar or cow, so all five are drawn here in its outline manner.
const outlines: Record<PlaceType, string> = {
  mandir:
    'M3 22h18M5 22v-7h14v7M7.5 15c0-4 1.8-7 4.5-9 2.7 2 4.5 5 4.5 9M8.3 11h7.4M12 6V1.5l4 1.4-4 1.4M10 22v-2.5a2 2 0 0 1 4 0V22',
  gaushala:
    'M8 7h8l.5 4-1.5 6H9l-1.5-6zM9 17c-1.5 2-1 4.5 3 4.5s4.5-2.5 3-4.5M8.5 7C6 6.5 5 4.5 5.5 2.5M15.5 7c2.5-.5 3.5-2.5 3-4.5M7.7 8.8C5.5 8 3.5 8.6 2 10.5c2 1.4 4 1.5 5.5.5M16.3 8.8c2.2-.8 4.2-.2 5.7 1.7-2 1.4-4 1.5-5.5.5M10.2 11.3v.6M13.8 11.3v.6',
  aushadhalaya:
    'M3 11h18M4.5 11c0 4 2 6.5 4.5 7.5L8 21h8l-1-2.5c2.5-1 4.5-3.5 4.5-7.5M12.5 11l5.3-7a1.6 1.6 0 0 1 2.4 2L16 11M9 11C6 10 5 7.5 5.5 4.5 8.5 5.5 10 8 9 11',
  dharmshala:
    'M2.5 10 12 3l9.5 7M4.5 12v9M4.5 18.5h15M19.5 21v-5a2 2 0 0 0-2-2H11v4.5M6.4 15.2a1.4 1.4 0 1 0 2.8 0 1.4 1.4 0 1 0-2.8 0',
  ngo: 'M12 13C8 10.2 7 8.6 7 6.8 7 4 10.6 3 12 5.6 13.4 3 17 4 17 6.8c0 1.8-1 3.4-5 6.2zM2.5 10v5.5L7 21M21.5 10v5.5L17 21M6 14l3.2 2.4c.9.7 1.3 1.5 1.3 2.6v2M18 14l-3.2 2.4c-.9.7-1.3 1.5-1.3 2.6v2',
};

export function PlaceGlyph(props: { type: PlaceType; size: number; color?: ColorName }) {
  const { type, size, color = 'brand' } = props;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={outlines[type]}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
