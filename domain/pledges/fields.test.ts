import { contactHintOf, contactSchema } from './fields';

test.each([
  ['98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['૯૮૭૬૫૪૩૨૧૦', '+919876543210'],
  [' p-0000-5724', 'P00005724'],
  ['0000 5724', 'P00005724'],
  ['००००५७२४', 'P00005724'],
])('reads the contact %s, and reads its own result again', (typed, contact) => {
  expect(contactSchema.parse(typed)).toBe(contact);
  expect(contactSchema.parse(contact)).toBe(contact);
});

test.each([
  ['', 'contactFormat'],
  ['98765 4321', 'contactFormat'],
  ['0000 5742', 'contactFormat'],
  ['P00005742', 'userCodeFormat'],
])('refuses the contact "%s"', (typed, reason) => {
  expect(contactSchema.safeParse(typed).error.issues[0].message).toContain(reason);
});

test('a hint keeps only the end of a number', () => {
  expect(contactHintOf('+919876543210')).toBe('••••••3210');
});
