import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

const RADIUS = 36;

const craters = [
  { cx: -12, cy: -13, r: 8 },
  { cx: 13, cy: -5, r: 5.5 },
  { cx: -17, cy: 9, r: 4 },
  { cx: 5, cy: 17, r: 6.5 },
  { cx: 8, cy: -23, r: 3 },
];

/** Down the bright limb, which is the right one while the moon waxes, and up the edge of night. */
function litShape(phase: number): string {
  const isWaxing = phase < 0.5;
  const edge = RADIUS * Math.cos(2 * Math.PI * phase);
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const night = `A${Math.abs(edge).toFixed(2)} ${RADIUS} 0 0 ${Number(isWaxing !== edge > 0)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${night}Z`;
}

/** The moon on the hero gradient. `phase` is 0 at the new moon and 0.5 at the full. */
export function Moon({ phase, size }: { phase: number; size: number }) {
  const { onHero, heroTo } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={onHero} opacity={0.06} />
      <Circle r={43} fill={onHero} opacity={0.09} />
      <Circle r={RADIUS} fill={heroTo} stroke={onHero} strokeOpacity={0.45} />
      {craters.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={onHero} opacity={0.08} />
      ))}
      <Path d={litShape(phase)} fill={onHero} />
      {craters.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={heroTo} opacity={0.1} />
      ))}
    </Svg>
  );
}
