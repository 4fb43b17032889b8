import {parseHexBytes} from '@/protocols/hex';

test.each(['0A FF', '0x0a,0xff', '0aff', '0x0AFF', ' a:ff\n', '0A-FF'])(
  'reads %j as two bytes',
  text => {
    expect(parseHexBytes(text)).toEqual({
      ok: true,
      value: Uint8Array.of(0x0a, 0xff),
    });
  },
);

test.each([
  ['', 'at least one byte'],
  ['0A FG', '“FG” is not hex'],
  ['0x', '“0x” is not hex'],
  ['0AF', 'odd number of digits'],
])('refuses %j and names the cause', (text, cause) => {
  expect(parseHexBytes(text)).toEqual({
    ok: false,
    message: expect.stringContaining(cause),
  });
});
