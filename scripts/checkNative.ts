// Checks the tablet projects as far as is possible without Xcode or the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';
import {getErrorMessage} from '@/utils/errors';
import {checkReleaseBundle} from './native/bundles';
import {OUTPUT_DIRECTORY} from './native/commands';
import {checkAutolinking, checkCodegen} from './native/modules';
import {checkSyntax, checkXcodeProject} from './native/sources';

const CHECKS: Record<string, () => void> = {
  'Kotlin syntax': () => checkSyntax('kotlin'),
  'Swift syntax': () => checkSyntax('swift'),
  'Xcode project': checkXcodeProject,
  Codegen: checkCodegen,
  Autolinking: checkAutolinking,
  'Android release bundle': () => checkReleaseBundle('android'),
  'iOS release bundle': () => checkReleaseBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
