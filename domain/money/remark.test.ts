import { remarkLength, remarkSchema } from './remark';

it.each(['a', 'क', '🙏', 'e\u0301'])('takes 120 of %s and refuses 121, uncut', (character) => {
  expect(remarkLength(remarkSchema.parse(character.repeat(120)))).toBe(120);
  expect(remarkSchema.safeParse(character.repeat(121)).error.issues[0].message).toBe(
    'giving:error.remarkTooLong',
  );
});

it('keeps markup as text, on one line, and takes a blank as none', () => {
  expect(remarkSchema.parse(' <b>\n=1+1 ')).toBe('<b> =1+1');
  expect([' ', null].map((blank) => remarkSchema.parse(blank))).toEqual([null, null]);
});
