import type { PlaceType } from '@domain/places/place';

export const SCENE_WIDTH = 960;
export const SCENE_HEIGHT = 600;

const lights = {
  dawn: {
    sky: ['#F9B98A', '#FDEBC8'],
    sun: '#FFF6DC',
    hills: ['#E3A987', '#C98A6E'],
    ground: '#B9865A',
    stone: '#FFF8EE',
    shade: '#EBD3BC',
    leaf: '#6F8B4A',
  },
  noon: {
    sky: ['#6FB3E0', '#DDF0F7'],
    sun: '#FFFBE6',
    hills: ['#A9C7C0', '#7FA98F'],
    ground: '#8FAE62',
    stone: '#FFFFFF',
    shade: '#DDDCD8',
    leaf: '#3F7D4B',
  },
  dusk: {
    sky: ['#3B2A63', '#F08A5D'],
    sun: '#FFD98A',
    hills: ['#8A4B6B', '#5E3660'],
    ground: '#4A2F4C',
    stone: '#F6CFA4',
    shade: '#D49C78',
    leaf: '#35304F',
  },
};
export const hours = ['dawn', 'noon', 'dusk'] as const;
export type Hour = (typeof hours)[number];
type Light = (typeof lights)[Hour];

const DOORWAY = '#6B2A14';
const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const block = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const arch = (x: number, base: number, width: number, height: number, fill = DOORWAY) =>
  `<path d="M${x - width / 2} ${base}v${-height * 0.6}q0 ${-height * 0.26} ${width / 2} ${-height * 0.4}q${width / 2} ${height * 0.14} ${width / 2} ${height * 0.4}v${height * 0.6}z" fill="${fill}"/>`;
const at = (x: number, y: number, scale: number, drawing: string) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

const tree = ({ leaf }: Light) =>
  `${block(-6, -70, 12, 70, '#5B3A22')}<g fill="${leaf}"><circle cy="-120" r="52"/><circle cx="-40" cy="-88" r="38"/><circle cx="40" cy="-88" r="38"/></g>`;

const shikhar = ({ stone, shade }: Light) =>
  `<path d="M-70 0C-68-90-46-160-18-200H18C46-160 68-90 70 0z" fill="${stone}"/>
   <path d="M26 0C26-90 18-160 6-200H18C46-160 68-90 70 0z" fill="${shade}"/>
   ${times(5, (tier) => block(-66 + tier * tier * 1.7, -30 - tier * 32, 132 - tier * tier * 3.4, 4, shade))}
   <ellipse cy="-206" rx="27" ry="9" fill="${shade}"/><circle cy="-222" r="10" fill="#E8A825"/>
   ${block(-1.5, -286, 3, 60, DOORWAY)}<path d="M1-286l56 16-56 16z" fill="#E8541C"/>`;

const cow = (hide: string) =>
  `<g fill="${hide}"><rect x="-62" y="-92" width="124" height="58" rx="26"/><circle cx="34" cy="-94" r="15"/>
   ${[-54, -34, 26, 44].map((x) => block(x, -46, 11, 46, hide)).join('')}
   <path d="M44-92l34-14 30 30-8 14-26-6-20 26z"/></g>
   <path d="M76-104q-10-16 0-26M82-102q6-16 16-20M-62-76q-14 16-8 46" fill="none" stroke="#5B3A22" stroke-width="4" stroke-linecap="round"/><circle cx="86" cy="-88" r="2.5"/>`;

const house = (light: Light, floors: number, bays: number) => {
  const width = bays * 84 + 30;
  const left = 480 - width / 2;
  return times(floors, (floor) => {
    const base = 500 - floor * 120;
    return `${block(left, base - 120, width, 120, light.stone)}${block(left - 16, base - 128, width + 32, 14, '#B4532A')}
      ${times(bays, (bay) => arch(left + 57 + bay * 84, base - (floor ? 24 : 0), 48, floor ? 70 : 94))}`;
  });
};

const chhatri = ({ stone, shade }: Light) =>
  `${times(3, (pillar) => block(-28 + pillar * 25, -40, 6, 40, shade))}${block(-38, -46, 76, 7, '#B4532A')}<path d="M-30-46a30 32 0 0160 0z" fill="${stone}"/><circle cy="-82" r="5" fill="#E8A825"/>`;

const subjects: Record<PlaceType, (light: Light) => string> = {
  mandir: (light) =>
    `${at(340, 396, 0.62, shikhar(light))}${at(620, 396, 0.62, shikhar(light))}${at(480, 390, 1.05, shikhar(light))}
     ${block(270, 386, 420, 114, light.stone)}${block(254, 380, 452, 14, light.shade)}
     ${[325, 395, 565, 635].map((x) => arch(x, 490, 40, 72)).join('')}${arch(480, 496, 70, 96)}${arch(480, 496, 40, 62, '#F5B13A')}
     ${times(3, (step) => block(246 - step * 22, 494 + step * 13, 468 + step * 44, 13, step % 2 ? light.stone : light.shade))}`,
  gaushala: (light) =>
    `${block(250, 370, 460, 130, light.shade)}${times(5, (post) => block(250 + post * 112, 370, 12, 130, DOORWAY))}
     <path d="M210 376l70-84h400l70 84z" fill="#B4532A"/>
     ${at(330, 546, 1.1, cow('#FFFDF7'))}${at(600, 530, 0.95, cow('#C9925A'))}${at(478, 566, 0.6, cow('#F2DFC4'))}`,
  dharmshala: (light) =>
    `${house(light, 2, 6)}${[260, 480, 700].map((x) => at(x, 252, x === 480 ? 1.3 : 1, chhatri(light))).join('')}`,
  aushadhalaya: (light) =>
    `<circle cx="480" cy="340" r="74" fill="${light.stone}"/>${block(468, 286, 24, 72, '#2E8B57')}${block(444, 310, 72, 24, '#2E8B57')}${house(light, 1, 5)}`,
  ngo: (light) =>
    `${house(light, 2, 3)}${at(480, 252, 1.2, chhatri(light))}
     ${times(15, (flag) => at(130 + flag * 50, 396 - (flag - 7) ** 2, 1, `<path d="M-18 0h36l-18 32z" fill="${['#D8342A', '#F5B13A', '#FFFFFF', '#2E8B57', '#22356F'][flag % 5]}"/>`))}`,
};

/** An SVG picture of a place of this type. */
export function drawScene(type: PlaceType, hour: Hour): string {
  const light = lights[hour];
  const sun = { dawn: [210, 270], noon: [780, 110], dusk: [740, 290] }[hour];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.75"><stop stop-color="${light.sky[0]}"/><stop offset="1" stop-color="${light.sky[1]}"/></linearGradient>
    ${block(0, 0, SCENE_WIDTH, SCENE_HEIGHT, 'url(#sky)')}
    <circle cx="${sun[0]}" cy="${sun[1]}" r="58" fill="${light.sun}"/>
    <path d="M0 380Q140 270 300 350T620 330T960 340V600H0z" fill="${light.hills[0]}"/>
    <path d="M0 420Q200 360 420 430T960 400V600H0z" fill="${light.hills[1]}"/>
    ${block(0, 490, SCENE_WIDTH, 110, light.ground)}
    ${at(100, 510, 1.1, tree(light))}${at(865, 505, 1, tree(light))}
    ${subjects[type](light)}</svg>`;
}
