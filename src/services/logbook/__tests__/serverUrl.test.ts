import { parseServerUrl } from '../serverUrl';

it.each([
  ['logbook.example.org', 'https://logbook.example.org'],
  [' HTTPS://Logbook.Example.org/ ', 'https://logbook.example.org'],
  ['https://example.org:8443/logbook?page=2', 'https://example.org:8443'],
])('reads %j as its origin', (text, serverUrl) => {
  expect(parseServerUrl(text, false)).toEqual({ serverUrl });
});

it.each([
  '',
  'two words',
  'ftp://example.org',
  'https://',
  'https://example.org:70000',
  'https://example.org@other.example.org',
])('refuses %j as invalid', text => {
  expect(parseServerUrl(text, true)).toEqual({ problem: 'invalid' });
});

it('accepts HTTP to loopback in development', () => {
  expect(parseServerUrl('http://localhost:8000', true)).toEqual({
    serverUrl: 'http://localhost:8000',
  });
});

it.each([
  ['http://localhost:8000', false],
  ['http://example.org', true],
  ['http://localhost.example.org', true],
])('refuses %s as insecure when isDevelopment is %s', (text, isDevelopment) => {
  expect(parseServerUrl(text, isDevelopment)).toEqual({ problem: 'insecure' });
});
