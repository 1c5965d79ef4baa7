// Makes the clips in this folder: plain tunes on a drone, and the icon's lamp. It needs ffmpeg.
import { execFileSync } from 'node:child_process';

/** A bell that plays semitones above Sa in turn, as an ffmpeg source. */
function tune(steps: number[], seconds: number): string[] {
  const turn = `mod(floor(t*1.5),${steps.length})`;
  const step = steps.map((semitones, index) => `eq(${turn},${index})*${semitones}`).join('+');
  const age = 'mod(t,1/1.5)';
  const bell = `0.35*sin(2*PI*294*pow(2,(${step})/12)*${age})*exp(-6*${age})`;
  const drone = '0.07*sin(2*PI*147*t)+0.04*sin(2*PI*220.5*t)';
  return ['-f', 'lavfi', '-i', `aevalsrc='${bell}+${drone}':d=${seconds}:s=22050`];
}

const make = (name: string, ...args: string[]) =>
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...args, '-b:a', '16k', `dev/seed/clips/${name}`]);

const lamp = (filter: string) => [
  ...['-loop', '1', '-r', '12', '-t', '12', '-i', 'assets/icon.png'],
  ...['-vf', `scale=270:270,pad=480:270:105:0,fillborders=left=106:right=106:mode=smear,${filter}`],
  ...['-pix_fmt', 'yuv420p', '-crf', '34', '-movflags', '+faststart'],
];

make('morning.mp3', ...tune([0, 1, 4, 5, 7, 8, 7, 5, 4, 1], 30));
make('bells.mp3', ...tune([0, 2, 4, 7, 9, 12, 9, 7, 4, 2], 24));
make('evening.mp3', ...tune([-1, 2, 4, 6, 7, 6, 4, 2, 0, 0], 27));
make('aarti.mp4', ...tune([0, 4, 7, 4], 12), ...lamp("hue=b='0.4*sin(3*t)'"));
make('deep.mp4', ...tune([7, 4, 2, 0], 12), ...lamp('fade=in:d=3'));
