import {getBounds} from './app/appDriver';
import {expect, test} from './app/fixtures';
import {
  buildDmxCue,
  buildOscCue,
  buildSingleSequenceFile,
} from './app/showBuilder';
import {chooseFile, createWavFile} from './support/files';

const MISSING_SOUND = {
  fileUri: 'gone.wav',
  gainDb: 0,
  fadeInMs: 0,
  fadeOutMs: 0,
};
const CUES = [
  buildOscCue('/one'),
  buildDmxCue({1: 10}, {follow: 'auto-continue'}),
  {kind: 'audio', payload: MISSING_SOUND, durationMs: 1500, preWaitMs: 2000},
];

async function inspectCue(app, cueNumber) {
  await app.getCell(cueNumber, 'Cue').tap();
  await app.waitForInspector(cueNumber);
}

test.beforeEach(async ({app, listener}) => {
  await app.openShowFile(buildSingleSequenceFile(listener.port, CUES));
});

test('its first line says how the cue fires', async ({app}) => {
  await inspectCue(app, 3);
  await expect(app.inspector).toContainText('2.0 s after cue 2 starts');
});

test('OSC arguments are sent with the chosen types', async ({
  app,
  listener,
}) => {
  await inspectCue(app, 1);
  await app.tapButtons('Add argument', 'Float (f)');
  await app.enterText('Value 1', '1');
  await app.tapButtons('Add argument', 'String (s)');
  await app.getField('Value 2').fill('7');

  await app.tapButtons('Send now');

  await expect
    .poll(() => listener.oscMessages[0]?.args)
    .toEqual([
      {type: 'f', value: 1},
      {type: 's', value: '7'},
    ]);
});

test('an OSC address without a slash is refused', async ({app}) => {
  await inspectCue(app, 1);
  await app.enterText('Address', 'go');
  await expect(app.inspector.getByRole('alert')).toContainText('/');
  await expect(app.getField('Address')).toHaveValue('/one');
});

test('a bad value is reported when closing the sheet discards it', async ({
  page,
  app,
}) => {
  await inspectCue(app, 1);
  await app.getField('Start').fill('5x');
  await app.tapButtons('Close Inspector');
  await expect(page.getByRole('alert')).toContainText(
    'Not changed. Not a time.',
  );
});

test('Send now does not move standby', async ({app, listener}) => {
  await inspectCue(app, 2);
  await app.tapButtons('Send now');
  await expect.poll(() => listener.getDmxLevel(1)).toBe(10);
  await expect(app.standby).toContainText('1 · Cue 1');
});

test('a fader drag sets its channel in one undo step', async ({
  page,
  app,
  touch,
}) => {
  await inspectCue(app, 2);
  const fader = page.getByRole('slider', {name: 'Channel 3'});
  await fader.tap({trial: true});
  await touch.dragBy(fader, {y: -80});
  await expect(fader).toHaveAttribute('aria-valuenow', '255');
  await expect(app.getControl('Undo')).toContainText('1');
});

test('a colour reaches every RGB fixture', async ({app, listener}) => {
  await inspectCue(app, 2);
  await app.tapButtons('Colour');
  await app.enterText('RGB fixtures', '2-7');
  await app.tapRadio('Magenta');
  await app.tapButtons('Send now');
  await expect
    .poll(() => listener.dmxFrames[0]?.levels.subarray(0, 8).join())
    .toBe('10,255,0,255,255,0,255,0');
});

test('picking a missing sound again keeps the duration', async ({app}) => {
  await expect(app.getRow(3)).toContainText('Sound missing');
  await inspectCue(app, 3);
  await chooseFile(
    app.getControl(/^Sound: /),
    createWavFile('found.wav', 4000),
  );
  await expect(app.getRow(3)).not.toContainText('Sound missing');
  await expect(app.getField('Duration')).toHaveValue('1.5');
});

test('the sheet leaves the selected row in view on a small tablet', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 1024, height: 768});
  await inspectCue(app, 3);
  await app.getControl('Send now').tap({trial: true});
  const row = await getBounds(app.getRow(3));
  expect(row.y + row.height).toBeLessThanOrEqual(
    (await getBounds(app.inspector)).y,
  );
});

test('the sheet stays in view when a keyboard shrinks the screen', async ({
  page,
  app,
}) => {
  await inspectCue(app, 1);
  await expect(app.inspector).toBeInViewport({ratio: 1});
  await page.setViewportSize({width: 1180, height: 486});
  await expect(app.inspector).toBeInViewport({ratio: 0.99});
});

test('a tap on a control returns the keys from a field to GO', async ({
  page,
  app,
  listener,
}) => {
  await app.getField('Find a cue').fill('2');
  await app.tapButtons('Stop');
  await page.keyboard.press('Space');
  await expect.poll(() => listener.oscMessages.length).toBe(1);
});

test.describe('a linked cue', () => {
  test.beforeEach(async ({app}) => {
    await inspectCue(app, 1);
    await app.tapButtons('Save as template');
    await app.enterText('Template name', 'Clip');
    await app.tapButtons('Templates', 'Insert', 'Linked');
    await app.waitForInspector('1.5');
  });

  test('can edit its template', async ({page, app}) => {
    await app.enterText('Address', '/new');
    await app.tapButtons('Edit the template', 'Templates');
    await expect(page.getByRole('group', {name: 'Clip'})).toContainText(
      /\/new.*Used in 1 show/,
    );
  });

  test('can be detached by an edit', async ({page, app}) => {
    await app.enterText('Address', '/new');
    await app.tapButtons('Detach this cue', 'Templates');
    await expect(page.getByRole('group', {name: 'Clip'})).toContainText(
      /\/one.*Used in 0 shows/,
    );
  });

  test('becomes a snapshot when its template is deleted', async ({app}) => {
    await app.tapButtons(
      'Templates',
      'Delete Clip',
      'Delete',
      'Back to the editor',
    );
    await app.waitForInspector('1.5');
    await expect(app.inspector).not.toContainText('Linked to');
    await app.tapButtons('Undo');
    await expect(app.inspector).toContainText('Linked to Clip');
  });
});
