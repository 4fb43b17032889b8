import {OUTPUT_DIRECTORY, runCommand, runReactNative} from './commands';

const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

export function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const hostDirectory = HERMESC_DIRECTORIES[process.platform];
  // Like the Gradle and Xcode builds, this leaves minification to Hermes.
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
  ]);
  runCommand(`node_modules/hermes-compiler/hermesc/${hostDirectory}/hermesc`, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}
