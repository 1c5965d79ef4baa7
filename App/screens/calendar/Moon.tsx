import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme/useColors';
import { countTithi, type NamedTithi } from '@domain/panchang/tithi';

const RADIUS = 36;

const craters = [
  { cx: -12, cy: -13, r: 8 },
  { cx: 13, cy: -5, r: 5.5 },
  { cx: -17, cy: 9, r: 4 },
  { cx: 5, cy: 17, r: 6.5 },
  { cx: 8, cy: -23, r: 3 },
];

const star = (x: number, y: number, ray: number) =>
  `M${x} ${y - ray}q0 ${ray} ${ray} ${ray}q${-ray} 0 ${-ray} ${ray}q0 ${-ray} ${-ray} ${-ray}q${ray} 0 ${ray} ${-ray}`;
const STARS = star(-42, -39, 7) + star(44, 40, 5) + star(43, -43, 3.5);

/** Down the bright limb, which is the right one while the moon waxes, and up the edge of night. */
function litShape(phase: number): string {
  const isWaxing = phase < 0.5;
  // Half-way to an even pace, since the first day's true crescent would be too thin to see.
  const edge = (RADIUS * (Math.cos(2 * Math.PI * phase) + Math.abs(4 * phase - 2) - 1)) / 2;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const night = `A${Math.abs(edge).toFixed(2)} ${RADIUS} 0 0 ${Number(isWaxing !== edge > 0)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${night}Z`;
}

/** The moon of a tithi, on the hero gradient. */
export function Moon({ of, size }: { of: NamedTithi; size: number }) {
  const phase = (countTithi(0, of) + 1) / 30;
  const { onHero, heroTo, action } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Path d={STARS} fill={action} />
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
