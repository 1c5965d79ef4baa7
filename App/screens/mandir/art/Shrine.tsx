import { memo, useId, type ComponentType } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { BackgroundId } from '@domain/mandir/layout';

import { Mirrored, spread } from './Mirrored';
import { pigments } from './pigments';

const { gold, paleGold, deepGold, marble, marbleShade } = pigments;

type Masonry = { stone: string; edge: string };

function Steps({ stone, edge }: Masonry) {
  return [128, 140, 152].map((half, step) => (
    <Rect
      key={half}
      x={-half}
      y={300 + step * 15}
      width={half * 2}
      height={15}
      fill={stone}
      stroke={edge}
    />
  ));
}

function Archway({ stone, edge }: Masonry) {
  return (
    <Mirrored>
      <Path
        d="M-0.5 0H150V110H120Q124 84 102 80Q102 54 74 56Q66 32 38 40Q22 22 -0.5 16Z"
        fill={stone}
      />
      <G fill={stone} stroke={edge}>
        <Path
          d="M120 110Q124 84 102 80Q102 54 74 56Q66 32 38 40Q22 22 0 16"
          fill="none"
          strokeWidth={3}
        />
        {spread(0, 315, 8).map((angle) => (
          <Path
            key={angle}
            d="M122 30q-7 -10 0 -18q7 8 0 18Z"
            transform={`rotate(${angle} 122 30)`}
          />
        ))}
        <Rect x={123} y={110} width={27} height={235} />
        <Path d="M131 126V290M139 126V290" />
        {[106, 116, 200, 290].map((y) => (
          <Rect key={y} x={118} y={y} width={34} height={10} rx={4} />
        ))}
      </G>
      <Path d="M102 81V108" stroke={deepGold} />
      <Path
        d="M102 106Q108 107 108 118L111 122H93L96 118Q96 107 102 106ZM100 123a2 2 0 0 0 4 0Z"
        fill={gold}
        stroke={deepGold}
      />
    </Mirrored>
  );
}

function Hall(masonry: Masonry) {
  return (
    <>
      <Archway {...masonry} />
      <Steps {...masonry} />
    </>
  );
}

function Spire({ x, y, size }: { x: number; y: number; size: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size})`}>
      <Path d="M-10 4V-8H-8Q-7 -22 0 -30Q7 -22 8 -8H10V4Z" fill={marble} />
      <Path d="M-3 4V-3Q0 -8 3 -3V4ZM-0.5 -29V-41L9 -37L0.5 -34V-29Z" fill="#C2532A" />
    </G>
  );
}

function Hills() {
  return (
    <>
      <Circle cy={160} r={96} fill="#FFF6D8" opacity={0.35} />
      <Circle cy={160} r={62} fill="#FFF6D8" opacity={0.8} />
      <Path
        d="M-150 190Q-122 140 -104 142Q-80 150 -40 204Q10 186 50 196Q86 120 108 122Q130 130 150 164V345H-150Z"
        fill="#B98A92"
      />
      <Spire x={-105} y={143} size={0.9} />
      <Spire x={107} y={124} size={1.1} />
      <Path d="M-150 226Q-90 196 -20 240Q70 204 150 232V345H-150Z" fill="#7C8F6B" />
      <Path d="M-150 276Q-60 248 10 272Q90 252 150 270V345H-150Z" fill="#55734F" />
      <Steps stone={marble} edge={marbleShade} />
    </>
  );
}

function LampNight() {
  return (
    <>
      {spread(0, 35, 36).map((star) => (
        <Circle
          key={star}
          cx={((star * 83) % 290) - 145}
          cy={50 + ((star * star * 37) % 210)}
          r={star % 3 ? 0.8 : 1.4}
          fill={paleGold}
        />
      ))}
      {spread(-147, 147, 43).map((x, index) => (
        <Circle
          key={x}
          cx={x}
          cy={6 + 30 * Math.abs(Math.cos((x * Math.PI) / 98))}
          r={5.5}
          fill={index % 2 ? '#F08A1C' : '#FFC83D'}
        />
      ))}
      <Mirrored>
        {[
          { x: 128, y: 190 },
          { x: 100, y: 110 },
        ].map(({ x, y }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Circle cy={-8} r={22} fill={paleGold} opacity={0.14} />
            <Path d={`M0 ${32 - y}V-32L-13 0M0 -32L13 0`} fill="none" stroke={deepGold} />
            <Path d="M0 -17Q8 -5 0 -1Q-8 -5 0 -17Z" fill={paleGold} />
            <Path d="M-14 0H14Q11 10 0 10Q-11 10 -14 0Z" fill={gold} />
          </G>
        ))}
      </Mirrored>
      <Steps stone="#5B2A35" edge={deepGold} />
    </>
  );
}

const scenes: Record<BackgroundId, { sky: [string, string]; Scene: ComponentType }> = {
  marble: { sky: ['#7C1F1F', '#B2492A'], Scene: () => <Hall stone={marble} edge={marbleShade} /> },
  golden: { sky: ['#0F3B3A', '#1F6455'], Scene: () => <Hall stone={gold} edge={deepGold} /> },
  hills: { sky: ['#F7B267', '#FDE7C0'], Scene: Hills },
  lamps: { sky: ['#12153A', '#43285A'], Scene: LampNight },
};

/** Fills the width and height of its parent. */
export const Shrine = memo(function Shrine({ backgroundId }: { backgroundId: BackgroundId }) {
  const { sky, Scene } = scenes[backgroundId];
  const wash = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-150 0 300 345" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={wash} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={1} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect x={-150} width={300} height={345} fill={`url(#${wash})`} />
      <Scene />
    </Svg>
  );
});
