import { clientAddress } from './clientAddress';

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['198.51.100.1, 198.51.100.2, 203.0.113.9', '203.0.113.9'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2'],
  ['2001:db8:1:2::1', '2001:db8:1:2'],
  ['2001:db8::5:0:0:1', '2001:db8:0:0'],
  ['::ffff:203.0.113.9', '::ffff:203.0.113.9'],
  [undefined, '192.0.2.1'],
])('X-Forwarded-For %s counts as %s', (forwarded, counted) => {
  const request = {
    headers: { 'x-forwarded-for': forwarded },
    socket: { remoteAddress: '192.0.2.1' },
  };
  expect(clientAddress(request)).toBe(counted);
});
