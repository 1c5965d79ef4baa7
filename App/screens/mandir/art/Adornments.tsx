import { Circle, G, Path } from 'react-native-svg';

import { Mirrored, spread } from './Mirrored';
import { pigments } from './pigments';

const { gold, paleGold, deepGold, ruby, emerald } = pigments;

/** A Shwetambar idol's open eyes, crown and jewels, drawn over the figure. */
export function Adornments() {
  return (
    <G fill={gold} stroke={deepGold} strokeWidth={0.8} strokeLinejoin="round">
      <Path d="M-27 116Q-26 156 0 166Q26 156 27 116L22 115Q21 150 0 160Q-21 150 -22 115Z" />
      <Path d="M-16 113Q0 142 16 113L11 111Q0 126 -11 111Z" />
      <Path d="M0 156L7 165L0 175L-7 165Z" fill={ruby} />
      <Circle cy={124} r={3} fill={emerald} />
      <Mirrored>
        <Path d="M4 81Q10 75.5 17.5 80.5Q10 85.5 4 81Z" fill="#FFFFFF" stroke="#1A1208" />
        <Circle cx={10.2} cy={80.6} r={2.2} fill="#1A1208" stroke="none" />
        <Circle cx={24} cy={103} r={5} />
        <Circle cx={24} cy={103} r={2.2} fill={ruby} />
        <Path d="M35.5 146L54.5 143L55.5 151L37 154Z" />
        <Circle cx={45.5} cy={148.5} r={3} fill={emerald} />
        <Path d="M22 186.5L26 183.5L33 197L28.5 199Z" />
      </Mirrored>
      <Path d="M-22 64L-26 45L-17 50L-15 35L-8 39Q-6 28 0 22Q6 28 8 39L15 35L17 50L26 45L22 64Z" />
      <Path d="M-23 61Q0 54 23 61L22 72Q0 63 -22 72Z" fill={paleGold} />
      <Path d="M0 37Q8 47 0 53Q-8 47 0 37Z" fill={ruby} />
      {spread(-16, 16, 5).map((x, index) => (
        <Circle key={x} cx={x} cy={62.5 + (x / 11) ** 2} r={2} fill={index % 2 ? ruby : emerald} />
      ))}
      <Circle cy={71.5} r={1.7} fill={ruby} stroke="none" />
    </G>
  );
}
