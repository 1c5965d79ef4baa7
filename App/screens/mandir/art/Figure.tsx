import { Circle, G, Path } from 'react-native-svg';

import { Mirrored, spread } from './Mirrored';
import type { Stone } from './pigments';

const curlRows = [
  { y: 62, reach: 17, count: 8, droop: 6 },
  { y: 57, reach: 15, count: 7, droop: 4.5 },
  { y: 52.5, reach: 10, count: 5, droop: 2.5 },
  { y: 46.5, reach: 4.5, count: 3, droop: 1.2 },
];

/** The Jina in padmasana with his hands in dhyana mudra, centred on x = 0. */
export function Figure({ stone, fill }: { stone: Stone; fill: string }) {
  return (
    <G
      fill={fill}
      stroke={stone.carving}
      strokeWidth={0.9}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M-10 98V110Q-14 115 -36 118C-50 120 -53 130 -54 142L-58 174Q-58 184 -48 190L-20 204H20L48 190Q58 184 58 174L54 142C53 130 50 120 36 118Q14 115 10 110V98ZM35 145L41 173L23 186Q21 176 24 168Q32 156 35 145ZM-35 145L-41 173L-23 186Q-21 176 -24 168Q-32 156 -35 145Z"
        fillRule="evenodd"
      />
      <Path d="M0 196Q30 196 50 190C68 192 82 200 82 212C82 222 72 226 58 226H-58C-72 226 -82 222 -82 212C-82 200 -68 192 -50 190Q-30 196 0 196Z" />
      <Path d="M-62 207Q-30 208 24 225M62 207Q30 208 0 218" fill="none" />
      <Mirrored>
        <Path d="M12 211Q26 200 46 198Q54 199 51 203Q40 210 20 213" />
        <Path d="M41 173L20 188Q8 191 0 191V204Q16 205 26 200L48 190Q58 184 58 174" stroke="none" />
        <Path d="M41 173L20 188Q8 191 0 191M0 204Q16 205 26 200L48 190" fill="none" />
        <Path d="M20 72Q27 66 26.5 77Q24.5 88 25.5 100Q23 107 20 101Z" />
        <Path
          d="M23.5 74Q22 80 23 83M22.7 91V99M8 148Q20 153 30 145"
          fill="none"
          strokeWidth={0.6}
        />
      </Mirrored>
      <Path
        d="M-16 194Q0 198 14 194M-14 198Q0 201 16 198M0 191V193"
        fill="none"
        strokeWidth={0.6}
      />
      <Path
        d="M-9 108Q0 113 9 108M-11 112Q0 118 11 112M-2 178Q0 181 2 178"
        fill="none"
        strokeWidth={0.6}
      />
      <Path
        d="M0 130Q1.5 135 4.5 137Q1.5 139 0 144Q-1.5 139 -4.5 137Q-1.5 135 0 130Z"
        fill={stone.shade}
        strokeWidth={0.6}
      />
      <Path d="M-21 70C-21 48 21 48 21 70V82C21 97 10 105 0 105C-10 105 -21 97 -21 82Z" />
      <G fill={stone.shade} strokeWidth={0.5}>
        <Path d="M-21 72C-24 56 -14 51 -8 50C-9 39 9 39 8 50C14 51 24 56 21 72Q14 63 0 63Q-14 63 -21 72Z" />
        {curlRows.flatMap(({ y, reach, count, droop }) =>
          spread(-reach, reach, count).map((x) => (
            <Circle key={`${x} ${y}`} cx={x} cy={y + droop * (x / reach) ** 2} r={2.4} />
          )),
        )}
      </G>
      <Mirrored>
        <Path d="M16.5 75.5Q9 70.5 3 76Q1.8 82 3.6 88Q2 90 0 90" fill="none" strokeWidth={0.7} />
      </Mirrored>
      <Path
        d="M-6 93.8Q-2 91.8 0 93Q2 91.8 6 93.8Q0 100 -6 93.8ZM6 93.8Q0 95.8 -6 93.8"
        fill={stone.shade}
        strokeWidth={0.55}
      />
    </G>
  );
}

export function LoweredEyes({ stone }: { stone: Stone }) {
  return (
    <Mirrored>
      <Path d="M4.5 80.5Q10 83 16.5 79.3Q10.5 85.5 4.5 80.5Z" fill={stone.carving} />
    </Mirrored>
  );
}

/** The serpent's hoods that shelter Parshvanath and Suparshvanath. */
export function Hoods({ count, stone }: { count: number; stone: Stone }) {
  const reach = count * 11;
  const outsideIn = spread(-reach, reach, count).sort((a, b) => Math.abs(b) - Math.abs(a));
  return outsideIn.map((angle) => (
    <G key={angle} transform={`rotate(${angle} 0 76)`} stroke={stone.carving} strokeWidth={0.8}>
      <Path
        d="M-6 60C-8 42 -16 34 -13 23Q-9 13 0 11Q9 13 13 23C16 34 8 42 6 60Z"
        fill={stone.shade}
      />
      <Path d="M0 15Q7 19 4 26Q0 31 -4 26Q-7 19 0 15ZM-5 34H5M-4 38H4" fill={stone.light} />
    </G>
  ));
}
