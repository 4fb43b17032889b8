import times from 'lodash/times';
import {expect, listAddresses, test} from './app/fixtures';
import {dragRow} from './app/gestures';
import {
  buildDmxCue,
  buildOscCue,
  buildShowFile,
  buildSingleSequenceFile,
} from './app/showBuilder';

test.describe('with four cues', () => {
  const cuesBySequenceName = {
    Act: [
      buildOscCue('/one', {follow: 'auto-continue'}),
      buildOscCue('/two', {preWaitMs: 1000}),
      buildOscCue('/three', {notes: 'on the door slam'}),
      buildDmxCue({}),
    ],
    Encore: [],
  };

  async function selectRows(app, cueNumbers) {
    await app.tapSwitch('Select');
    for (const cueNumber of cueNumbers) {
      await app.getCell(cueNumber, 'Cue').tap();
    }
  }

  test.beforeEach(async ({app, listener}) => {
    await app.openShowFile(
      buildShowFile({port: listener.port, cuesBySequenceName}),
    );
  });

  test('a pre-wait typed in its cell moves the cue', async ({app}) => {
    await app.getCell(2, 'Pre-wait').tap();
    await app.enterText('Pre-wait', '1,5');
    await expect(app.getCell(2, 'Start')).toHaveText('0:01.5');
  });

  test('a cell refuses a bad time in place and keeps the old one', async ({
    app,
  }) => {
    await app.getCell(2, 'Pre-wait').tap();
    await app.enterText('Pre-wait', '1,5x');
    await expect(app.getRow(2).getByRole('alert')).toContainText('Not a time');
    await expect(app.getField('Pre-wait')).toHaveValue('1.0');
  });

  test('text left in a cell is saved when another control is tapped', async ({
    app,
  }) => {
    await app.getCell(4, 'Start').tap();
    await app.getField('Start').fill('9');
    await app.getCell(1, 'Cue 1').tap();
    await expect(app.getCell(4, 'Start')).toHaveText('0:09.0');
  });

  test('a row dropped inside a chain joins it midway', async ({app, touch}) => {
    await dragRow(touch, app.getRow(3), -1);
    await expect.poll(app.listRowNumbers).toEqual(['1', '3', '2', '4']);
    await expect(app.getCell(3, 'Start')).toHaveText('0:00.5');
  });

  test('a folded chain moves as one row', async ({app, touch}) => {
    await app.tapButtons('Fold chain 1');
    await expect.poll(app.listRowNumbers).toEqual(['1', '3', '4']);
    await dragRow(touch, app.getRow(1), 1);
    await app.tapButtons('Unfold chain 1');
    await expect.poll(app.listRowNumbers).toEqual(['3', '1', '2', '4']);
  });

  test('an action on a folded row reaches its whole chain', async ({app}) => {
    await app.tapButtons('Fold chain 1');
    await app.getCell(1, 'Cue 1').tap();
    await app.tapButtons('Delete selection');
    await expect.poll(app.listRowNumbers).toEqual(['3', '4']);
  });

  test('Select all takes only the matches of a search', async ({page, app}) => {
    await app.getField('Find a cue').fill('door');
    await selectRows(app, []);
    await app.tapButtons('Select all');
    await expect(page.getByText('1 selected')).toBeVisible();
  });

  test('a long press selects the range from the selected row', async ({
    page,
    app,
    touch,
  }) => {
    await selectRows(app, [1]);
    await touch.longPress(app.getCell(3, 'Cue 3'));
    await expect(page.getByText('3 selected')).toBeVisible();
  });

  test('Unlink gives each cue its own GO', async ({app}) => {
    await selectRows(app, [1, 2]);
    await app.tapButtons('Unlink', 'GO');
    await expect(app.standby).toContainText('2 · Cue 2');
  });

  test('deleting a selection is one undo step', async ({app}) => {
    await selectRows(app, [2, 4]);
    await app.tapButtons('Delete selection');
    await expect.poll(app.listRowNumbers).toEqual(['1', '3']);
    await app.tapButtons('Undo');
    await expect.poll(app.listRowNumbers).toEqual(['1', '2', '3', '4']);
  });

  test('a selection shifts earlier in time', async ({app}) => {
    await selectRows(app, [3, 4]);
    await app.tapButtons('Cue actions', 'Shift in time');
    await app.enterText('Shift by', '-0,5');
    await expect(app.getCell(4, 'Start')).toHaveText('0:02.5');
  });

  test('a copied chain pastes into another sequence', async ({app}) => {
    await selectRows(app, [1, 2]);
    await app.tapButtons(
      'Cue actions',
      'Copy',
      'Encore',
      'Sequence options',
      'Paste cues',
    );
    await expect(app.getCell(1, 'Follow')).toHaveAccessibleName(
      'Follow Auto-continue',
    );
    await expect.poll(app.listRowNumbers).toEqual(['1', '2']);
  });

  test('renumbering onto a used number shows a warning', async ({app}) => {
    await selectRows(app, [3]);
    await app.tapButtons('Cue actions', 'Renumber');
    await app.getField('First number').fill('2');
    await app.tapButtons('Renumber');
    await expect(app.getRow(2)).toContainText([
      'Duplicate number',
      'Duplicate number',
    ]);
  });

  test('search finds a cue by its note', async ({app}) => {
    await app.getField('Find a cue').fill('DOOR');
    await expect.poll(app.listRowNumbers).toEqual(['3']);
  });

  test('the problem filter lists the cues that cannot fire', async ({app}) => {
    await app.tapSwitch('Cues that cannot fire: 1');
    await expect.poll(app.listRowNumbers).toEqual(['4']);
    await expect(app.getRow(4)).toContainText('Nothing to send');
  });

  test('a locked show refuses an edit', async ({app}) => {
    await app.tapSwitch('Lock show');
    await app.getCell(3, 'Start').tap();
    await app.enterText('Start', '9');
    await expect(app.inspector.getByRole('alert')).toContainText('locked');
    await expect(app.getCell(3, 'Start')).toHaveText('0:02.0');
  });

  test('a locked show still runs', async ({app, listener}) => {
    await app.tapSwitch('Lock show');
    await app.tapButtons('Stand by 3', 'GO');
    await expect.poll(() => listAddresses(listener)).toEqual(['/three']);
  });
});

test.describe('with 5,000 cues', () => {
  test.beforeEach(async ({app, listener}) => {
    const cues = times(5000, index => buildOscCue(`/cue/${index + 1}`));
    await app.openShowFile(buildSingleSequenceFile(listener.port, cues));
  });

  test('only the rows and blocks near the view are mounted', async ({
    page,
    app,
  }) => {
    await expect(app.getRow(10)).toBeVisible();
    expect(await page.getByTestId(/^(row|block)-/).count()).toBeLessThan(150);
  });

  test('the list follows standby', async ({app}) => {
    await app.tapButtons('Cues');
    await app.getField('Find the next cue').fill('4000');
    await app.tapButtons('Stand by 4000 Cue 4000');
    await expect(app.getRow(4000)).toBeInViewport();
  });

  test('after a scroll away from standby, one tap returns to it', async ({
    app,
    touch,
  }) => {
    await touch.dragBy(app.getRow(10), {y: -500});
    await app.tapButtons('GO');
    await expect(app.standby).toContainText('2 · Cue 2');
    await expect(app.getRow(2)).not.toBeInViewport();
    await app.tapButtons('Back to standby');
    await expect(app.getRow(2)).toBeInViewport();
  });

  test('a row held at the bottom edge scrolls the list', async ({
    app,
    touch,
  }) => {
    await dragRow(touch, app.getRow(1), 11, {
      beforeRelease: () => expect(app.getRow(8)).not.toBeInViewport(),
    });
    await expect(app.getRow(1)).toBeAttached();
    await expect(app.getCell(1, 'Start')).not.toHaveText('0:00.0');
  });
});
