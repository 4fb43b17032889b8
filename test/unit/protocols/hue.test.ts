import {createSetLightCall, decodeHueReply} from '@/protocols/hue';

const STATE = {
  lightId: '1',
  whiteOnly: false,
  on: true,
  bri: 200,
  hue: 1000,
  sat: 50,
  transitionMs: 0,
};

test.each([
  [{}, {on: true, bri: 200, hue: 1000, sat: 50, transitiontime: 0}],
  [{whiteOnly: true}, {on: true, bri: 200, transitiontime: 0}],
  [
    {on: false, transitionMs: 1540},
    {on: false, transitiontime: 15},
  ],
])('sends only the fields that apply to %j', (overrides, expectedBody) => {
  const {body} = createSetLightCall('key', {...STATE, ...overrides});
  expect(JSON.parse(body)).toEqual(expectedBody);
});

test('escapes the light id in the path', () => {
  const {path} = createSetLightCall('key', {...STATE, lightId: '../config?'});
  expect(path).toBe('/api/key/lights/..%2Fconfig%3F/state');
});

test('treats a partial success as an error', () => {
  const body = '[{"success":{"/on":true}},{"error":{"type":6}}]';
  expect(decodeHueReply(createSetLightCall('key', STATE), body)).toEqual({
    ok: false,
    errorType: 6,
  });
});

test.each(['<html>', '[]', '{}'])('rejects the reply %j', body => {
  expect(decodeHueReply(createSetLightCall('key', STATE), body)).toBeNull();
});
