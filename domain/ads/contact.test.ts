import { contactSchema } from './contact';

test.each([
  [' Asha@Example.com ', 'asha@example.com'],
  ['Www.example.com/Shop', 'https://www.example.com/Shop'],
  ['HTTPS://example.com?a=B', 'https://example.com?a=B'],
  ['example.com/profile?id=100064512345678', 'https://example.com/profile?id=100064512345678'],
])('%s is the contact %s', (typed, contact) => {
  expect(contactSchema.parse(typed)).toBe(contact);
});

test.each([
  ['98765 43210', 'contactIsPhone'],
  ['+૯૧ ૯૮૭૬૫૪૩૨૧૦', 'contactIsPhone'],
  ['wa.me/919876543210', 'contactIsPhone'],
  ['http://example.com', 'contactFormat'],
  ['javascript:alert(1)', 'contactFormat'],
  ['a@example.com?bcc=b@example.com', 'contactFormat'],
  ['', 'contactFormat'],
])('%s is refused as %s', (typed, cause) => {
  expect(contactSchema.safeParse(typed).error?.issues[0].message).toBe(`ads:error.${cause}`);
});
