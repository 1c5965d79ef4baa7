import fc from 'fast-check';

import { changeIdol, heightOf, placeIdol, removeIdol, resized } from './arrange';
import { emptyLayout, idolIdOf, layoutSchema } from './layout';

const ids = Array.from({ length: 24 }, (_, index) => idolIdOf({ number: index + 1 }));
const anywhere = fc.double({ min: -2, max: 3, noNaN: true });

test('all 24 get a seat of their own, and a second tap seats no twin', () => {
  const { idols } = [...ids, ...ids].reduce(placeIdol, emptyLayout);
  expect(new Set(idols.map(({ x, y }) => `${x} ${y}`)).size).toBe(24);
  expect(idols.map((idol) => idol.idolId)).toEqual(ids);
});

test('the seat of a removed idol is given to the next', () => {
  const two = ids.slice(0, 2).reduce(placeIdol, emptyLayout);
  const { idols } = placeIdol(removeIdol(two, 'jina-1'), 'jina-24');
  expect(idols[1]).toEqual({ ...two.idols[0], idolId: 'jina-24' });
});

test('a resized idol stays on its step', () => {
  const [idol] = placeIdol(emptyLayout, 'jina-1').idols;
  const base = ({ y, scale }) => y + heightOf(scale) / 2;
  expect(base(resized(idol, 0.1))).toBeCloseTo(base(idol));
});

test('no drag or size takes an idol off the canvas', () => {
  const property = fc.property(anywhere, anywhere, anywhere, (x, y, scale) => {
    const layout = changeIdol(placeIdol(emptyLayout, 'jina-1'), { idolId: 'jina-1', x, y, scale });
    const [idol] = layoutSchema.parse(layout).idols;
    expect(Math.abs(idol.x - 0.5) + idol.scale / 2).toBeLessThan(0.5001);
    expect(Math.abs(idol.y - 0.5) + heightOf(idol.scale) / 2).toBeLessThan(0.5001);
  });
  fc.assert(property, { seed: 24 });
});
