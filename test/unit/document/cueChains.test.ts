import {
  linkCues,
  moveCues,
  reorderCues,
  setCueFollow,
  unlinkCues,
} from '@/document/edits';

import {
  buildChain,
  buildWorkspace,
  SEQUENCE_ID as sequenceId,
} from '../../support/builders';
import {
  applyEdits,
  buildAutoFollowRun,
  buildCalledCues,
  buildRow,
  buildSong,
  formatRows,
  getCue,
  listField,
} from './helpers';

const setFollow = (cueIds, follow) =>
  setCueFollow({sequenceId, cueIds, follow});
const dropAfter = (cueIds, afterCueId) =>
  reorderCues({sequenceId, cueIds, afterCueId});

/** A@0 AC B@50 | C@20 | D@40 */
function buildChainAndCalledCues() {
  return buildWorkspace({
    cues: [
      ...buildChain([buildRow('A', 0), buildRow('B', 50)]),
      buildRow('C', 20),
      buildRow('D', 40),
    ],
  });
}

describe('setCueFollow', () => {
  test.each([
    ['auto-continue', 'A@10 AC B@10 | C@30'],
    ['auto-follow', 'A@10 AF B@12 | C@30'],
  ])('%s pulls in the row below', (follow, expected) => {
    expect(
      formatRows(applyEdits(buildCalledCues(), setFollow(['A'], follow))),
    ).toBe(expected);
  });

  test('auto-follow on a selection puts it end to end', () => {
    const edited = applyEdits(
      buildCalledCues(),
      setFollow(['A', 'B'], 'auto-follow'),
    );
    expect(formatRows(edited)).toBe('A@10 AF B@12 AF C@14');
  });

  test('changing a follow shifts the rest of the chain', () => {
    const edited = applyEdits(
      buildAutoFollowRun(),
      setFollow(['X'], 'auto-continue'),
    );
    expect(formatRows(edited)).toBe('X@0 AC Y@0 AF Z@30');
  });

  test('none splits the chain in place, and the new head has no pre-wait', () => {
    const edited = applyEdits(buildSong(), setFollow(['3'], 'none'));
    expect(formatRows(edited)).toBe('1@0 AC 2@0 AC 3@8 | 4@16 AC 5@60');
    expect(getCue(edited, '4').preWaitMs).toBe(0);
  });

  test('the second part of a split chain is listed by its own GO point', () => {
    const edited = applyEdits(
      buildChainAndCalledCues(),
      setFollow(['A'], 'none'),
    );
    expect(formatRows(edited)).toBe('A@0 | C@20 | D@40 | B@50');
  });

  test('the last row can hold a follow', () => {
    const edited = applyEdits(
      buildCalledCues(),
      setFollow(['C'], 'auto-follow'),
    );
    expect(formatRows(edited)).toBe('A@10 | B@20 | C@30 AF');
  });

  test('a follow on the last row does not take a block that is dragged past it', () => {
    const edited = applyEdits(
      buildCalledCues(),
      setFollow(['C'], 'auto-follow'),
      moveCues({sequenceId, cueIds: ['A'], deltaMs: 30_000}),
    );
    expect(formatRows(edited)).toBe('B@20 | C@30 | A@40');
  });
});

describe('linkCues', () => {
  test('sets auto-continue and pre-waits so that nothing moves', () => {
    const edited = applyEdits(
      buildCalledCues(),
      linkCues({sequenceId, cueIds: ['C', 'A', 'B']}),
    );
    expect(formatRows(edited)).toBe('A@10 AC B@20 AC C@30');
    expect(listField(edited, 'preWaitMs')).toEqual([0, 10_000, 10_000]);
  });

  test('an unselected cue in between keeps its own GO', () => {
    const edited = applyEdits(
      buildCalledCues(),
      linkCues({sequenceId, cueIds: ['A', 'C']}),
    );
    expect(formatRows(edited)).toBe('A@10 AC C@30 | B@20');
  });

  test('a selected member brings its whole chain', () => {
    const edited = applyEdits(
      buildChainAndCalledCues(),
      linkCues({sequenceId, cueIds: ['B', 'C']}),
    );
    expect(formatRows(edited)).toBe('A@0 AC C@20 AC B@50 | D@40');
  });

  test('a single cue is refused', () => {
    expect(() =>
      applyEdits(buildSong(), linkCues({sequenceId, cueIds: ['1']})),
    ).toThrow('Select two or more cues');
  });
});

describe('unlinkCues', () => {
  test('each selected cue gets its own GO where it is', () => {
    const edited = applyEdits(
      buildAutoFollowRun(),
      unlinkCues({sequenceId, cueIds: ['X', 'Y', 'Z']}),
    );
    expect(formatRows(edited)).toBe('X@0 | Y@60 | Z@90');
  });

  test('the other members still share their GO', () => {
    const edited = applyEdits(
      buildSong(),
      unlinkCues({sequenceId, cueIds: ['3']}),
    );
    expect(formatRows(edited)).toBe('1@0 AC 2@0 AC 4@16 AC 5@60 | 3@8');
  });
});

describe('reorderCues', () => {
  test.each([
    [
      'between chains goes midway between their GO points',
      'C',
      'A',
      'A@10 | C@15 | B@20',
    ],
    ['at the top goes to 0', 'C', null, 'C@0 | A@10 | B@20'],
    ['at the bottom goes to the previous end', 'A', 'C', 'B@20 | C@30 | A@32'],
  ])('a row dropped %s', (_name, cueId, afterCueId, expected) => {
    expect(
      formatRows(applyEdits(buildCalledCues(), dropAfter([cueId], afterCueId))),
    ).toBe(expected);
  });

  test('a row dropped between members joins midway between their starts', () => {
    const edited = applyEdits(buildChainAndCalledCues(), dropAfter(['D'], 'A'));
    expect(formatRows(edited)).toBe('A@0 AC D@25 AC B@50 | C@20');
  });

  test('rows with one GO point take the order that they are dropped in', () => {
    const cues = ['A', 'B', 'C'].map(id => buildRow(id, 0));
    const edited = applyEdits(buildWorkspace({cues}), dropAfter(['C'], 'A'));
    expect(formatRows(edited)).toBe('A@0 | C@0 | B@0');
  });

  test('a run of auto-follows closes up end to end', () => {
    const edited = applyEdits(buildAutoFollowRun(), dropAfter(['Z'], 'X'));
    expect(formatRows(edited)).toBe('X@0 AF Z@60 AF Y@105');
  });

  test('a run of auto-follows keeps its start when its head moves down', () => {
    const edited = applyEdits(buildAutoFollowRun(), dropAfter(['X'], 'Y'));
    expect(formatRows(edited)).toBe('Y@0 AF X@30 AF Z@90');
  });

  test('a folded chain moves with its spacing', () => {
    const edited = applyEdits(
      buildChainAndCalledCues(),
      dropAfter(['A', 'B'], 'C'),
    );
    expect(formatRows(edited)).toBe('C@20 | A@30 AC B@80 | D@40');
  });

  test('rows keep their list order even if their times are in another', () => {
    const edited = applyEdits(
      buildChainAndCalledCues(),
      dropAfter(['B', 'C'], null),
    );
    expect(listField(edited, 'id')).toEqual(['B', 'C', 'A', 'D']);
  });

  test.each(['2', '3'])(
    'row 3 dropped after row %s changes nothing',
    afterCueId => {
      const workspace = buildSong();
      expect(applyEdits(workspace, dropAfter(['3'], afterCueId))).toBe(
        workspace,
      );
    },
  );
});
