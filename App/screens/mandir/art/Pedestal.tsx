import { G, Path, Rect } from 'react-native-svg';

import type { Emblem } from '@domain/panchang/tirthankaras';

import { emblemShapes } from './emblemShapes';
import { Mirrored, spread } from './Mirrored';
import { pigments } from './pigments';

const { gold, paleGold, deepGold, maroon, marble } = pigments;

export function Pedestal({ emblem }: { emblem: Emblem }) {
  const { solid, line, cut, ink = paleGold } = emblemShapes[emblem];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G stroke={deepGold} strokeWidth={0.9}>
        <Rect x={-84} y={232} width={168} height={52} fill={maroon} />
        {spread(-77, 77, 12).map((x) => (
          <Path key={x} d={`M${x - 7} 231q0 7 7 10q7 -3 7 -10Z`} fill={marble} />
        ))}
        <Rect x={-90} y={225} width={180} height={7} rx={3.5} fill={gold} />
        <Rect x={-94} y={282} width={188} height={7} rx={2} fill={gold} />
      </G>
      <Mirrored>
        <Path
          d="M60 251Q62 260 71 262Q62 264 60 273Q58 264 49 262Q58 260 60 251Z"
          fill={deepGold}
        />
      </Mirrored>
      <G transform="translate(-27.6 243) scale(1.15)">
        {solid?.map((d) => (
          <Path key={d} d={d} fill={ink} />
        ))}
        {line && <Path d={line} fill="none" stroke={ink} strokeWidth={1.8} />}
        {cut && <Path d={cut} fill="none" stroke={maroon} strokeWidth={1.1} />}
      </G>
    </G>
  );
}
