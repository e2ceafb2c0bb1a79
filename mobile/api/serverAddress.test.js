import { normaliseServer } from './serverAddress.js';

test.each([
  [' Gauges.Example.com ', 'https://gauges.example.com'],
  ['https://gauges.example.com:443/app/sites', 'https://gauges.example.com'],
  ['https://example.com/hairline/', 'https://example.com/hairline'],
  ['192.168.1.20:4180', 'http://192.168.1.20:4180'],
  ['http://10.0.2.2:4180', 'http://10.0.2.2:4180'],
  ['http://[::1]:4180', 'http://[::1]:4180'],
  ['http://office.local:4180', 'http://office.local:4180'],
  ['http://nas.lan:4180/app/', 'http://nas.lan:4180'],
  ['nas.fritz.box:4180', 'http://nas.fritz.box:4180'],
  ['http://100.101.102.103:4180', 'http://100.101.102.103:4180'],
  ['http://[fd7a:115c::1]:4180', 'http://[fd7a:115c::1]:4180'],
  ['localhost:4180', 'http://localhost:4180'],
])('%s is the server %s', (typed, server) => {
  expect(normaliseServer(typed)).toBe(server);
});

test.each([
  'http://example.com',
  'http://100.128.0.1',
  'http://notfritz.box',
  'http://nas.lan.example.com',
  'http://203.0.113.9:4180',
  'http://192.168.1.1.example.com',
  'http://[2001:db8::1]',
])('plain HTTP to the public host %s is refused', (typed) => {
  expect(() => normaliseServer(typed)).toThrow(/Use https/);
});

test.each(['', 'not an address', 'ftp://example.com', 'https://ada:secret@example.com'])(
  '"%s" is no address',
  (typed) => {
    expect(() => normaliseServer(typed)).toThrow(/Enter an address/);
  },
);
