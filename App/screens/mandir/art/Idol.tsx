import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Lineage, Tirthankar } from '@domain/panchang/tirthankaras';

import { Adornments } from './Adornments';
import { Figure, Hoods, LoweredEyes } from './Figure';
import { spread } from './Mirrored';
import { Pedestal } from './Pedestal';
import { pigments, stones } from './pigments';

const hoodsByNumber: Record<number, number> = { 7: 5, 23: 7 };

function Halo() {
  return (
    <>
      {spread(0, 345, 24).map((angle) => (
        <Path
          key={angle}
          d="M-6 34Q-5 26 0 22Q5 26 6 34Z"
          transform={`rotate(${angle} 0 76)`}
          fill={pigments.gold}
        />
      ))}
      <Circle cy={76} r={44} fill="#FFF4D2" stroke={pigments.deepGold} strokeWidth={0.9} />
      <Circle cy={76} r={39} fill="none" stroke={pigments.gold} strokeWidth={1.2} />
    </>
  );
}

/** Fills the width and height of its parent. */
export const Idol = memo(function Idol(props: { tirthankar: Tirthankar; lineage: Lineage }) {
  const { number, colour, emblem } = props.tirthankar;
  const stone = stones[colour];
  const hoods = hoodsByNumber[number];
  const polish = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-100 0 200 290">
      <Defs>
        <LinearGradient id={polish} gradientUnits="userSpaceOnUse" x1={-84} x2={84} y1={0} y2={0}>
          <Stop offset={0} stopColor={stone.shade} />
          <Stop offset={0.45} stopColor={stone.light} />
          <Stop offset={1} stopColor={stone.shade} />
        </LinearGradient>
      </Defs>
      {hoods ? <Hoods count={hoods} stone={stone} /> : <Halo />}
      <Figure stone={stone} fill={`url(#${polish})`} />
      {props.lineage === 'shwetambar' ? <Adornments /> : <LoweredEyes stone={stone} />}
      <Pedestal emblem={emblem} />
    </Svg>
  );
});
