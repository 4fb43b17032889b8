import {getBounds} from './app/appDriver';
import {expect, listAddresses, test} from './app/fixtures';
import {buildOscCue, buildShowFile} from './app/showBuilder';
import {setStageSwitch} from './support/stage';

const cuesBySequenceName = {
  'Song 1': [
    buildOscCue('/one', {name: 'Sunrise', durationMs: 60_000}),
    buildOscCue('/two', {name: 'Thunder', notes: 'on the door slam'}),
  ],
  'Song 2': [buildOscCue('/three', {name: 'Intro'})],
};

test.beforeEach(async ({app, listener}) => {
  await app.openShowFile(
    buildShowFile({port: listener.port, cuesBySequenceName}),
  );
});

test('Display mode shows the current cue, and the next with its note', async ({
  page,
  app,
}) => {
  await app.tapButtons('Display mode');
  await expect(page.getByTestId('current-cue')).toHaveText('Ready');
  await app.tapButtons('GO');
  await expect(page.getByTestId('current-cue')).toHaveText('Sunrise');
  await expect(app.standby).toContainText(/Thunder.*on the door slam/);
});

test('elapsed time runs during playback', async ({app}) => {
  await app.tapButtons('GO');
  await expect(app.getField('Elapsed')).toHaveValue(/0:0[1-9]/);
});

test('GO reads RESUME while paused, and fires nothing new', async ({
  app,
  listener,
}) => {
  await app.tapButtons('GO', 'Pause');
  await expect(app.getControl('RESUME')).toBeVisible();
  await app.tapButtons('Play');
  await expect(app.standby).toContainText('Thunder');
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});

test('GO acts on touch-down', async ({app, touch, listener}) => {
  const {x, y} = await getBounds(app.getControl('GO'));
  await touch.dispatchTouch('touchStart', [{x: x + 40, y: y + 40}]);
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});

test('a second GO within the guard is visibly ignored', async ({page, app}) => {
  await app.tapButtons('Devices', /^Double GO guard/);
  await app.enterText('Ignore a second GO within', '1000 ms');
  const {x, y} = await getBounds(app.getControl('GO'));
  await page.touchscreen.tap(x + 40, y + 40);
  await page.touchscreen.tap(x + 40, y + 40);
  await expect(page.getByText('Double press ignored')).toBeVisible();
  await expect(app.standby).toContainText('Thunder');
});

test('GO works while a dialog is open', async ({app, listener}) => {
  await app.tapButtons('Add cue');
  await expect(app.dialog).toBeVisible();
  await app.tapButtons('GO');
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});

test('Space is GO, except in a field', async ({page, app, listener}) => {
  await app.getField('Find a cue').press('Space');
  await app.getField('Find a cue').blur();
  await expect(app.standby).toContainText('Sunrise');
  await page.keyboard.press('Space');
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});

test('a restart keeps standby and sends nothing', async ({
  page,
  app,
  listener,
}) => {
  await app.tapButtons('GO');
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
  await page.reload();
  await expect(app.standby).toContainText('Thunder');
  expect(listAddresses(listener)).toEqual(['/one']);
});

test('a failed send is shown in Display mode', async ({page, app}) => {
  await setStageSwitch(page, 'Wi-Fi', false);
  await app.tapButtons('Display mode');
  await page.getByTestId('current-cue').waitFor();
  await app.tapButtons('GO');
  await expect(page.getByRole('alert')).toContainText('Sunrise');
});

test('both sizes at 200% leave the timers and GO on a small screen', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 1024, height: 768});
  await app.tapButtons('Display mode', 'Size');
  await app.enterText('Timer size', '200%');
  await app.enterText('Name size', '200');
  await app.tapButtons('Close');
  await expect(app.getField('Elapsed')).toBeInViewport({ratio: 1});
  await expect(app.getControl('GO')).toBeInViewport({ratio: 1});
});

test('Display mode jumps to a setlist item', async ({app}) => {
  await app.tapButtons('Display mode', 'Setlist', 'Jump to 2 Song 2');
  await expect(app.standby).toContainText('Intro');
});

test('reordering a setlist by its grip does not jump', async ({app, touch}) => {
  await app.tapButtons('GO', 'Set');
  await app.getControl('Options for item 2').tap({trial: true});
  const {x, y, width} = await getBounds(app.getControl('Options for item 2'));
  await touch.dragBy({x: x + width + 28, y: y + 24}, {y: -90});
  await expect(app.getControl('Jump to 2 Song 1')).toContainText('running');
});

test('a new setlist can hold one sequence twice', async ({app}) => {
  await app.tapButtons('Add setlist', 'Create');
  const choice = app.dialog.getByRole('button', {name: 'Song 2'});
  await app.tapButtons('Add to setlist');
  await choice.tap();
  await app.tapButtons('Add to setlist');
  await choice.tap();
  await expect(app.getControl(/^Jump to \d Song 2/)).toHaveCount(2);
});

test('one undo restores a deleted sequence and its setlist item', async ({
  app,
}) => {
  await app.tapButtons('Sequence options', 'Delete sequence', 'Delete', 'Set');
  await expect(app.getControl(/^Jump to/)).toHaveCount(1);
  await app.tapButtons('Undo');
  await expect(app.getControl('Jump to 1 Song 1')).toBeVisible();
});

test('the log filters failures', async ({page, app, pressGo}) => {
  await pressGo();
  await setStageSwitch(page, 'Wi-Fi', false);
  await pressGo();
  await app.tapButtons('Log');
  await expect(page.getByTestId('log-sent')).toContainText('Sunrise');
  await app.tapSwitch('Failures only');
  await expect(page.getByTestId(/^log-/)).toHaveText([/Thunder/]);
});

test('the end of a song does not interrupt typing', async ({
  page,
  app,
  listener,
}) => {
  await app.tapButtons('Stand by 2');
  await app.getCell(2, 'Thunder').tap();
  await app.enterText('Duration', '2');
  await app.tapButtons('GO');
  await app.getField('Note').tap();

  await expect(app.standby).toContainText('Standby in Song 2');
  await page.keyboard.press('Space');

  await expect(app.getField('Note')).toBeFocused();
  expect(listAddresses(listener)).toEqual(['/two']);
});

test('Display mode says when the show has been stopped', async ({
  page,
  app,
}) => {
  await app.tapButtons('GO', 'Stop', 'Display mode');
  await expect(page.getByText('Stopped · Cue 1')).toBeVisible();
});

test('Display mode names the next automatic cue of a one-GO song', async ({
  app,
}) => {
  await app.getCell(1, 'Follow').tap();
  await app.tapButtons('Auto-follow', 'GO', 'Display mode');
  await expect(app.standby).toContainText(/Next, without a GO.*Thunder/);
});
