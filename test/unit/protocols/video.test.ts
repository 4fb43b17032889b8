import {decodeVideoMessage, encodeVideoMessage} from '@/protocols/video';

test('encodes a message as the documented JSON', () => {
  const bytes = encodeVideoMessage({type: 'ping', sentAtMs: 12.5});
  expect(Buffer.from(bytes).toString()).toBe(
    '{"protocol":"limecue-video/1","message":{"type":"ping","sentAtMs":12.5}}',
  );
});

test.each([
  'not json',
  '{"protocol":"limecue-video/2","message":{"type":"ping","sentAtMs":1}}',
  '{"protocol":"limecue-video/1","message":{"type":"state"}}',
])('drops %s', text => {
  expect(decodeVideoMessage(Buffer.from(text))).toBeNull();
});
