import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {codegenConfig, dependencies} from '../../package.json';
import {OUTPUT_DIRECTORY, runReactNative} from './commands';

// The codegen command ignores javaPackageName, which Gradle applies.
const JAVA_SPEC_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_SPEC_HEADER = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/LimecueSpecs/LimecueSpecs.h`;

/** Collapses whitespace, so that signatures compare equal however they are wrapped. */
function readSource(path: string): string {
  return readFileSync(path, 'utf8').replace(/\s+/g, ' ');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = Array.from(text.matchAll(pattern), match => match[1]);
  assert(captures.length > 0, `Generated code does not match ${pattern}`);
  return captures;
}

function assertSourceContains(path: string, text: string): void {
  assert(readSource(path).includes(text), `${path} lacks "${text}"`);
}

function checkAndroidModule(name: string): void {
  const sourceDirectory = 'android/app/src/main/java/app/limecue';
  const spec = readSource(`${JAVA_SPEC_DIRECTORY}/Native${name}Spec.java`);
  for (const method of listCaptures(spec, /abstract \w+ (\w+)\(/g)) {
    assertSourceContains(
      `${sourceDirectory}/${name}Module.kt`,
      `override fun ${method}(`,
    );
  }
  assertSourceContains(
    `${sourceDirectory}/LimecuePackage.kt`,
    `Native${name}Spec.NAME to ::${name}Module`,
  );
}

function checkIosModule(name: string): void {
  const className = `Limecue${name}Module`;
  const [protocol] = listCaptures(
    readSource(IOS_SPEC_HEADER),
    new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'g'),
  );
  for (const signature of listCaptures(protocol, /(- \(.*?);/g)) {
    assertSourceContains(`ios/Limecue/${className}.mm`, `${signature} {`);
  }
  assertSourceContains('package.json', `"Limecue${name}": "${className}"`);
}

/** Checks that both projects implement and register each module in src/native/specs. */
export function checkCodegen(): void {
  runReactNative(['codegen', `--outputPath=${OUTPUT_DIRECTORY}`]);
  for (const fileName of readdirSync(codegenConfig.jsSrcsDir)) {
    const name = fileName.replace(/^Native|\.ts$/g, '');
    checkAndroidModule(name);
    checkIosModule(name);
  }
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

export function checkAutolinking(): void {
  const config = JSON.parse(runReactNative(['config']));
  for (const packageName of Object.keys(dependencies).filter(isNativeLibrary)) {
    for (const platform of ['android', 'ios']) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
}
