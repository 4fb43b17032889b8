import {execFileSync, spawnSync} from 'node:child_process';

/** Throws if any of the programs is missing, so that no peer test is skipped. */
export function requireTools(...toolNames: string[]) {
  for (const toolName of toolNames) {
    if (spawnSync(toolName, ['-h']).error) {
      throw new Error(`"${toolName}" is required but was not found on PATH`);
    }
  }
}

/** Returns the tool's standard output as a Buffer. */
export function runTool(toolName: string, args: string[], input = '') {
  return execFileSync(toolName, args, {input, stdio: 'pipe'});
}
