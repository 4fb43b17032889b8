import {spawnSync} from 'node:child_process';

export const OUTPUT_DIRECTORY = 'build/native';

/** Returns standard output. Throws with all output if the command fails. */
export function runCommand(command: string, args: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw new Error(
      `Cannot run ${command} (${error.message}); see docs/tablet-build.md`,
    );
  }
  if (status !== 0) {
    throw new Error(`${command} exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
