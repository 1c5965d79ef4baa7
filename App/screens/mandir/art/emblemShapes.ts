import type { Emblem } from '@domain/panchang/tirthankaras';

/** On a 48 × 32 plate, facing right. `cut` is drawn in the plate's colour, for eyes and folds. */
export interface EmblemShape {
  solid?: string[];
  line?: string;
  cut?: string;
  ink?: string;
}

const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

const legs = (top: number, width: number, ...at: number[]) =>
  at.map((x) => `M${x} ${top}h${width}l${-width * 0.2} ${31 - top}h${-width * 0.7}Z`);

const eye = (x: number, y: number) => oval(x, y, 0.25);

const lotus = {
  solid: [
    'M24 2C31 10 30 20 24 26C18 20 17 10 24 2Z',
    'M21 26C12 23 9 16 10 8C17 11 16 20 21 26Z',
    'M27 26C36 23 39 16 38 8C31 11 32 20 27 26Z',
    'M21 28C11 31 4 26 2 19C9 19 11 26 21 28Z',
    'M27 28C37 31 44 26 46 19C39 19 37 26 27 28Z',
  ],
};

export const emblemShapes: Record<Emblem, EmblemShape> = {
  bull: {
    solid: [
      'M8 13Q9 10 14 10L24 10Q27 4 31 9L38 7Q41 8 45 14Q44 17 39 15Q37 23 30 23H12Q7 21 8 13Z',
      ...legs(20, 3.2, 8.5, 13.5, 26, 31),
    ],
    line: 'M9 12Q5 14 5 24M38 8Q35 5 37 2M40 8Q43 5 42 2',
    cut: eye(40, 11),
  },
  elephant: {
    solid: [
      oval(21, 14, 13, 10),
      oval(35, 11, 7),
      'M40 7Q44 14 43 24Q44 27 47 25Q45 31 40 27L38 16Z',
      ...legs(18, 5.4, 8.5, 15, 23, 29),
    ],
    line: 'M9 11Q5 14 5 21M40 17L46 18',
    cut: `M33 6Q26 6 27 13Q29 20 34 15${eye(38, 10)}`,
  },
  horse: {
    solid: [
      'M11 14Q12 11 17 11L27 12Q30 3 36 3L37 0L38.5 3L45 10Q44 13 41 11L37 9Q36 16 33 20L15 21Q10 20 11 14Z',
      'M12 12Q4 10 4 24Q9 22 11 15Z',
      ...legs(18, 2.8, 11, 16, 28),
    ],
    line: 'M32 19L38 21L37 27',
    cut: eye(39, 6),
  },
  monkey: {
    solid: [
      oval(29, 7, 5),
      oval(33, 9, 3, 2.4),
      oval(23.5, 6, 1.8),
      'M26 11Q17 17 19 30H35Q35 28 32 28Q36 20 30 20L31 12Z',
    ],
    line: 'M20 29Q8 30 9 18Q10 11 14 14M29 15L35 17L38 13',
    cut: `${eye(31, 6)}M24 26Q24 21 29 21`,
  },
  goose: {
    solid: ['M6 13Q16 15 22 13Q29 13 32 15Q29 3 36 3Q39 3 40 6L44 8L37 9Q43 24 27 26Q12 26 6 13Z'],
    line: 'M22 25V30H25M28 25V30H31',
    cut: `M15 18Q23 24 31 19${eye(36.5, 5.5)}`,
  },
  curlew: {
    solid: ['M7 19Q15 9 27 12Q32 13 30 5Q31 1 35 2L37 4L33 7Q37 20 23 20Q15 21 7 19Z'],
    line: 'M36 4Q42 5 45 10M21 20L20 31H23M26 20L28 25L27 31H30',
    cut: eye(33.5, 4),
  },
  redLotus: { ...lotus, ink: '#FF9E94' },
  blueLotus: { ...lotus, ink: '#A9CBFF' },
  swastika: {
    solid: [oval(18, 10, 1.5), oval(30, 10, 1.5), oval(18, 22, 1.5), oval(30, 22, 1.5)],
    line: 'M38 2L36 4H24V28H12L10 30M10 2L12 4V16H36V28L38 30',
  },
  crescent: { solid: ['M9 7Q13 21 24 21Q35 21 39 7Q42 28 24 29Q6 28 9 7Z'] },
  crocodile: {
    solid: [
      'M1 12Q6 19 12 17L14 13L17 16L20 12L23 15L26 12L29 15L33 14Q35 10 37 13L46 10L47 13L38 18L47 19V22L32 24H14Q3 23 1 12Z',
    ],
    line: 'M15 23L13 28H17M29 23L27 28H31',
    cut: eye(35, 14.5),
  },
  wishingTree: {
    solid: [oval(24, 8, 7), oval(16, 13, 6), oval(32, 13, 6), 'M22 12H26V26L30 31H18L22 26Z'],
    cut: [eye(24, 6), eye(15, 13), eye(33, 13), eye(20, 10), eye(28, 10)].join(''),
  },
  shrivatsa: {
    solid: [
      oval(24, 16, 2.4),
      'M24 1Q32 8 24 12Q16 8 24 1Z',
      'M24 31Q32 24 24 20Q16 24 24 31Z',
      'M9 16Q16 8 20 16Q16 24 9 16Z',
      'M39 16Q32 8 28 16Q32 24 39 16Z',
    ],
  },
  rhinoceros: {
    solid: [
      'M5 16Q5 8 14 8L28 8L33 11L34 6L36 12L41 16Q45 14 45 8Q48 15 45 19Q47 24 41 24L32 22L28 25H9Q5 23 5 16Z',
      ...legs(21, 4.6, 6, 12, 22, 28),
    ],
    cut: `M16 10Q18 16 16 22M26 10Q24 16 26 22${eye(38, 17)}`,
  },
  buffalo: {
    solid: [
      'M6 15Q6 10 13 10H30L39 11L46 17Q45 21 39 19L33 21L30 24H10Q6 22 6 15Z',
      ...legs(21, 3.6, 7, 12, 24, 29),
    ],
    line: 'M7 13Q3 15 3 23M38 11Q29 8 32 2M40 12Q46 8 42 2',
    cut: eye(40.5, 15),
  },
  boar: {
    solid: [
      'M7 18Q7 11 15 10L18 7L20 9L24 6L26 8L31 9L35 6L36 12L46 19V23L34 25H11Q7 24 7 18Z',
      ...legs(23, 3.2, 9, 14, 26, 31),
    ],
    line: 'M8 15Q3 13 4 19M42 20Q45 16 43 13',
    cut: eye(37, 16.5),
  },
  porcupine: {
    solid: ['M11 27Q11 16 24 16Q34 16 38 20L45 24Q42 27 36 27Z', ...legs(25, 3, 15, 31)],
    line: 'M13 24L3 21M14 21L4 14M17 19L8 8M21 18L14 5M25 17L20 4M29 18L26 6M33 19L32 10',
    cut: eye(38.5, 23),
  },
  falcon: {
    solid: [
      'M10 30L19 16Q22 10 27 8Q27 1 33 2Q38 3 38 8L35 7Q38 20 25 24L15 31Z',
      'M25 12Q16 1 4 3L9 7L7 9L12 11L11 13L20 18Z',
    ],
    line: 'M27 23L28 30H33',
    cut: eye(33, 4.8),
  },
  vajra: {
    solid: [oval(24, 16, 3.5)],
    line: 'M2 16H46M19 16Q14 3 5 13M19 16Q14 29 5 19M29 16Q34 3 43 13M29 16Q34 29 43 19',
  },
  deer: {
    solid: [
      'M9 12L13 15H27Q31 14 32 9L29 7L35 7L42 11Q41 13 36 13Q36 21 30 22H15Q10 21 11 16Z',
      ...legs(20, 2.2, 11.5, 16, 26.5, 30.5),
    ],
    line: 'M34 7L31 1M35 7L38 1',
    cut: [eye(36, 9.8), eye(17, 18), eye(22, 18), eye(27, 18)].join(''),
  },
  goat: {
    solid: [
      'M8 8L13 12H28L33 7H38L44 13L41 15L40 20L38 14H36Q35 22 30 23H14Q9 22 10 14Z',
      ...legs(20, 2.8, 10.5, 15, 26, 30.5),
    ],
    line: 'M36 7Q34 0 27 3',
    cut: `M34 9L32 14${eye(38, 10.5)}`,
  },
  fish: {
    solid: ['M12 16Q28 -1 45 16Q28 33 12 16Z', 'M15 16L3 7Q7 16 3 25Z', 'M21 10L22 3L31 8Z'],
    cut: `M34 10Q31 16 34 22${eye(38.5, 14.5)}`,
  },
  nandyavarta: {
    line: 'M24 16V8H30V12H35V2H18M24 16H32V22H28V27H38V10M24 16V24H18V20H13V30H30M24 16H16V10H20V5H10V22',
  },
  kalash: {
    solid: [
      'M17 12H31L29 15Q39 22 29 29L30 31H18L19 29Q9 22 19 15Z',
      'M24 0Q30 7 26 11H22Q18 7 24 0Z',
      'M21 11Q13 12 11 5Q18 5 21 11Z',
      'M27 11Q35 12 37 5Q30 5 27 11Z',
    ],
    cut: 'M16 21Q24 24 32 21',
  },
  tortoise: {
    solid: [
      'M4 24L9 21Q11 7 23 7Q34 7 36 19Q38 13 43 14Q48 17 43 20L37 24Z',
      'M11 23H17L15 29H9Z',
      'M28 23H34L36 29H30Z',
    ],
    cut: `M10 21H35M18 9L20 14H26L28 9M20 14L17 21M26 14L29 21${eye(42.5, 16.5)}`,
  },
  conch: {
    solid: [
      'M3 16L9 12L11 13L14 8L17 9Q24 1 33 10Q38 16 46 18Q39 21 34 25Q24 31 17 23L14 24L11 19L9 20Z',
    ],
    cut: 'M11 13V19M17 10Q15 16 17 22M23 24Q25 14 41 18',
  },
  serpent: {
    solid: [
      'M31 1Q39 2 38 9Q37 14 33 17Q38 30 24 30H12Q5 30 2 22Q8 27 13 26Q16 19 21 22Q23 26 27 26Q31 24 29 17Q25 14 24 9Q23 2 31 1Z',
    ],
    cut: `M29 10H33M29.5 13H32.5${eye(29, 5.5)}${eye(33, 5.5)}`,
  },
  lion: {
    solid: [
      'M10 16Q10 12 16 12H30V23L20 21L12 23Q9 21 10 16Z',
      'M26 12L27 7L30 6L32 2L36 3L39 2L41 6L46 9L45 13L41 15L39 20L36 20L33 24L30 20L27 19Z',
      ...legs(19, 3.6, 9.5, 15, 27.5),
    ],
    line: 'M11 14Q3 14 4 7Q6 2 11 5M35 20L41 23L44 21',
    cut: `M37 6Q33 10 38 15${eye(41, 9)}`,
  },
};
