import Svg, { Path } from 'react-native-svg';

import { lampShapes } from '@domain/look/lamp';

export function Lamp({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {lampShapes.map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
