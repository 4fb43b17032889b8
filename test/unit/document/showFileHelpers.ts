import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parseShowFile} from '@/document/showFile';

import {buildContext, buildWorkspace} from '../../support/builders';

const context = buildContext('imported');

export function readProjectFile(relativePath) {
  return readFileSync(path.join(__dirname, '../../..', relativePath), 'utf8');
}

/** Has few of the optional fields. */
export const MINIMAL_FILE = readProjectFile('test/fixtures/first-light.json');
/** An export of release 1.0.0 with every kind and field. Never regenerate it. */
export const VERSION_1_FILE = readProjectFile(
  'test/fixtures/show-file-v1.json',
);

export function importFile(text, workspace = buildWorkspace()) {
  const {show, shared} = parseShowFile(text, workspace, context);
  return {...shared, openShow: show};
}

export function modifyFile(text, modify) {
  const file = JSON.parse(text);
  modify(file);
  return JSON.stringify(file);
}
