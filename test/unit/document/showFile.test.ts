import fc from 'fast-check';
import cloneDeepWith from 'lodash/cloneDeepWith';

import {serializeShowFile} from '@/document/showFile';

import {createWorkspaceArbitrary} from '../../support/arbitraries';
import {buildDevice, buildWorkspace} from '../../support/builders';
import {formatRows, getCues} from './helpers';
import {assertValidWorkspace} from './invariants';
import {
  importFile,
  MINIMAL_FILE,
  modifyFile,
  readProjectFile,
  VERSION_1_FILE,
} from './showFileHelpers';

const exportFile = workspace =>
  serializeShowFile(workspace.openShow, workspace);
const importModified = modify => importFile(modifyFile(MINIMAL_FILE, modify));
const getFirstSequenceId = ({openShow}) => openShow.show.sequenceIds[0];
const listFirstCues = workspace =>
  getCues(workspace, getFirstSequenceId(workspace));

/** Replaces each id with a number, in an order that does not depend on key order. */
function normalizeIds(text) {
  const file = JSON.parse(text);
  const ids = [...text.matchAll(/"(?:id|groupId)":"([^"]+)"/g)].map(
    match => match[1],
  );
  return cloneDeepWith(file, (value, key) =>
    /^id$|Ids?$/.test(key) &&
    !/^(light|ble|midiPort)Id$/.test(key) &&
    value !== null
      ? [value].flat().map(id => ids.indexOf(id))
      : undefined,
  );
}

const reexportFile = text => normalizeIds(exportFile(importFile(text)));

describe('a round trip', () => {
  test('keeps every field of a version 1 export', () => {
    expect(reexportFile(VERSION_1_FILE)).toEqual(normalizeIds(VERSION_1_FILE));
  });

  test('keeps any show', () => {
    fc.assert(
      fc.property(createWorkspaceArbitrary(), workspace => {
        const text = exportFile(workspace);
        expect(reexportFile(text)).toEqual(normalizeIds(text));
      }),
    );
  });

  test.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CRLF line ends', text => text.replace(/\n/g, '\r\n')],
    ['tab indents', text => JSON.stringify(JSON.parse(text), null, '\t')],
    ['escaped accents', text => text.replace(/è/g, '\\u00e8')],
    ['decimal points', text => text.replace(/("startMs":\d+)/g, '$1.0')],
    [
      'unknown fields',
      text => text.replace(/"(name|tMs)":/g, '"extra":[1],"$1":'),
    ],
  ])('is the same for a file saved again with %s', (_name, resave) => {
    expect(reexportFile(resave(VERSION_1_FILE))).toEqual(
      reexportFile(VERSION_1_FILE),
    );
  });
});

test('an export holds no credential', () => {
  const devices = [buildDevice('bulb', {credential: 'secret-key'})];
  expect(exportFile(buildWorkspace({devices}))).not.toContain('secret-key');
});

test('the example in the docs opens', () => {
  const [, text] =
    readProjectFile('docs/show-file.md').match(/```json([^`]+)```/);
  expect(listFirstCues(importFile(text))).toMatchObject([{name: 'Spot up'}]);
});

describe('an import', () => {
  test.each([
    ['few optional fields', MINIMAL_FILE],
    ['every field', VERSION_1_FILE],
  ])('of a file with %s is a valid show', (_name, text) => {
    assertValidWorkspace(importFile(text));
  });

  test('derives a follower’s start from its follow and pre-wait', () => {
    const workspace = importModified(file => (file.cues[3].startMs = 0));
    expect(formatRows(workspace, getFirstSequenceId(workspace))).toBe(
      'Spot on@0 AC Title clip@0.25 | Amber wash@2 AF Dim title@4.5 | Blackout@7',
    );
  });

  test('lengthens a block to its fade', () => {
    const workspace = importModified(
      file => (file.cues[0].payload.fadeMs = 900),
    );
    expect(listFirstCues(workspace)[0].durationMs).toBe(900);
  });

  test('gives a show with no arrays one empty sequence', () => {
    const {format, version, show} = JSON.parse(MINIMAL_FILE);
    const text = JSON.stringify({
      format,
      version,
      show: {...show, sequenceIds: [], setlistIds: []},
    });
    expect(listFirstCues(importFile(text))).toEqual([]);
  });

  test('gives every record a fresh id', () => {
    const ids = exportFile(importFile(VERSION_1_FILE)).match(/"id":"[^"]+"/g);
    expect(ids.filter(id => !id.includes('imported-'))).toEqual([]);
  });

  test('accepts ids that are names of object properties', () => {
    const text = MINIMAL_FILE.replace(/"wash"/g, '"__proto__"').replace(
      /"opening"/g,
      '"constructor"',
    );
    expect(reexportFile(text)).toEqual(reexportFile(MINIMAL_FILE));
  });

  test('takes no credential from the file', () => {
    const {devices} = importModified(
      file => (file.devices[0].credential = 'secret-key'),
    );
    expect(Object.values(devices)[0].credential).toBeNull();
  });

  test('leaves a cue whose device is not in the file without one', () => {
    const workspace = importModified(file => delete file.devices);
    expect(listFirstCues(workspace)[1].payload.targetId).toBeNull();
  });

  test('makes a snapshot of a cue whose template is not in the file', () => {
    const workspace = importFile(
      modifyFile(VERSION_1_FILE, file => delete file.templates),
    );
    expect(listFirstCues(workspace)[2]).toMatchObject({
      linkMode: 'snapshot',
      payload: {address: '/title'},
    });
  });

  test('does not turn a fade with a missing target into a fade of all', () => {
    const workspace = importFile(
      modifyFile(VERSION_1_FILE, file => file.cues.shift()),
    );
    expect(
      listFirstCues(workspace).at(-1).payload.fade.targetCueId,
    ).not.toBeNull();
  });

  test.each([
    '../../Rain.wav',
    '/music/Rain.wav',
    'file:///music/Rain.wav',
    'C:\\music\\Rain.wav',
  ])('reduces the sound path %s to its file name', fileUri => {
    const workspace = importFile(
      modifyFile(
        VERSION_1_FILE,
        file => (file.cues[0].payload.fileUri = fileUri),
      ),
    );
    expect(listFirstCues(workspace)[0].payload.fileUri).toBe('Rain.wav');
  });

  test.each(['cues', 'curves'])(
    'completes curve tracks whose %s are missing',
    arrayName => {
      const workspace = importFile(
        modifyFile(VERSION_1_FILE, file => delete file[arrayName]),
      );
      assertValidWorkspace(workspace);
      expect(Object.keys(workspace.openShow.curvesByTrackId)).toHaveLength(3);
    },
  );
});

describe('an import into a library', () => {
  test.each(['devices', 'templates', 'remoteBindings'])(
    'reuses identical %s',
    field => {
      const library = importFile(VERSION_1_FILE);
      expect(importFile(VERSION_1_FILE, library)[field]).toBe(library[field]);
    },
  );

  test('points cues at an existing device of the same kind and address', () => {
    const library = buildWorkspace({
      devices: [buildDevice('osc', {name: 'Laptop'})],
    });
    expect(
      listFirstCues(importFile(MINIMAL_FILE, library))[1].payload.targetId,
    ).toBe('osc-device');
  });

  test('adds a device that differs in its port', () => {
    const library = buildWorkspace({
      devices: [buildDevice('osc', {port: 8000})],
    });
    expect(Object.keys(importFile(MINIMAL_FILE, library).devices)).toHaveLength(
      3,
    );
  });

  test('adds a template that differs, and keeps the existing one', () => {
    const {templates} = importFile(
      VERSION_1_FILE.replace(/"\/title"/g, '"/other"'),
      importFile(VERSION_1_FILE),
    );
    expect(
      Object.values(templates).flatMap(({payload}) => payload.address ?? []),
    ).toEqual(['/title', '/other']);
  });

  test('keeps the action that a button is bound to already', () => {
    const library = importFile(VERSION_1_FILE);
    const text = modifyFile(
      VERSION_1_FILE,
      file => (file.remoteBindings[0].action = 'stop'),
    );
    expect(importFile(text, library).remoteBindings).toBe(
      library.remoteBindings,
    );
  });
});
