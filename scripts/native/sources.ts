import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {runCommand} from './commands';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const IOS_SOURCE_DIRECTORY = 'ios/Limecue';
// The parser recovers from a missing token by inserting an empty node.
const MISSING_TOKEN_RULE = {
  kind: 'source_file',
  has: {regex: '^$', stopBy: 'end'},
};

function listFileNames(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory).filter(fileName => pattern.test(fileName));
}

/** Parses only: it does not check names or types. */
export function checkSyntax(language: 'kotlin' | 'swift'): void {
  const rule = {
    id: 'syntax-error',
    language,
    severity: 'error',
    rule: {any: [{kind: 'ERROR'}, MISSING_TOKEN_RULE]},
  };
  runCommand('ast-grep', [
    'scan',
    '--inline-rules',
    JSON.stringify(rule),
    ANDROID_SOURCE_DIRECTORY,
    IOS_SOURCE_DIRECTORY,
  ]);
}

export function checkXcodeProject(): void {
  const project = readFileSync('ios/Limecue.xcodeproj/project.pbxproj', 'utf8');
  const infoPlist = readFileSync(`${IOS_SOURCE_DIRECTORY}/Info.plist`, 'utf8');
  const fontNames = listFileNames('assets/fonts', /\.ttf$/);
  const fileNamesByPhase = {
    Sources: listFileNames(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/),
    Resources: [
      ...fontNames,
      ...listFileNames(
        IOS_SOURCE_DIRECTORY,
        /\.(storyboard|xcassets|xcprivacy)$/,
      ),
    ],
  };

  for (const [phase, fileNames] of Object.entries(fileNamesByPhase)) {
    for (const fileName of fileNames) {
      assert(
        project.includes(`/* ${fileName} in ${phase} */,`),
        `${fileName} is not in the Xcode ${phase} build phase`,
      );
    }
  }
  // The icon library's pod copies Feather.ttf into the app.
  for (const fontName of [...fontNames, 'Feather.ttf']) {
    assert(
      infoPlist.includes(`<string>${fontName}</string>`),
      `${fontName} is not in UIAppFonts`,
    );
  }
}
