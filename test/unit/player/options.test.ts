import {parsePlayerOptions} from '../../../player/options';

function parseCommandLine(commandLine) {
  return parsePlayerOptions(commandLine.split(' '), __dirname);
}

test.each([
  ['127.0.0.1', 7450],
  ['127.0.0.1:9000', 9000],
])('--listen %s uses port %i', (address, port) => {
  const options = parseCommandLine(`--listen ${address} --media .`);
  expect(options.address).toEqual({host: '127.0.0.1', port});
});

test('options after -- go to mpv', () => {
  const options = parseCommandLine('--listen 127.0.0.1 --media . -- --mute');
  expect(options.mpvArguments).toEqual(['--mute']);
});

test.each([
  ['--media .', 'Usage:'],
  ['--listen 127.0.0.1 --media unquoted name', 'Usage:'],
  ['--listen 7450 --media .', 'IPv4 address'],
  ['--listen 127.0.0.1:70000 --media .', 'IPv4 address'],
  ['--listen 127.0.0.1 --media missing', '--media needs a folder'],
])('refuses "%s"', (commandLine, cause) => {
  expect(() => parseCommandLine(commandLine)).toThrow(cause);
});
