import {isSameOriginRequest} from '../../../dev/server/originGuard';

const host = '127.0.0.1:5173';

test.each([
  ['a POST from the page', {host, origin: `http://${host}`}],
  ['a GET from the page', {host, 'sec-fetch-site': 'same-origin'}],
  ['the name localhost', {host: 'localhost:80', origin: 'http://localhost:80'}],
])('accepts %s', (_name, headers) => {
  expect(isSameOriginRequest(headers)).toBe(true);
});

test.each([
  ['another origin', {host, origin: 'http://site.example'}],
  ['another local port', {host, origin: 'http://127.0.0.1:3000'}],
  ['an opaque origin', {host, origin: 'null'}],
  ['a cross-site GET', {host, 'sec-fetch-site': 'cross-site'}],
  ['another Host', {host: 'site.example', origin: 'http://site.example'}],
  ['a Host that starts with localhost', {host: 'localhost.site.example'}],
  ['a missing Host', {}],
])('refuses %s', (_name, headers) => {
  expect(isSameOriginRequest(headers)).toBe(false);
});
