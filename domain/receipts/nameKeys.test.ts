import { nameKeyOf, nameKeysOf } from './nameKeys';

const keys = nameKeysOf('Dr. Rameshchandra Kantilal Shah', 'રમેશ શાહ', null);

it.each(['ram', ' SHAH ', 'kantilal s', 'Dr. Rameshchandra Kantilal Shah', 'શાહ'])(
  'finds a name by "%s"',
  (typed) => expect(keys).toContain(nameKeyOf(typed)),
);

it.each(['mehta', ''])('does not find it by "%s"', (typed) => {
  expect(keys).not.toContain(nameKeyOf(typed));
});
