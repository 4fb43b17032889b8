import times from 'lodash/times';
import {sampleCurve} from '@/document/curves';
import {getBounds} from './app/appDriver';
import {expect, listAddresses, test} from './app/fixtures';
import {
  buildCurveCue,
  buildDmxCue,
  buildOscCue,
  buildShowFile,
  buildSingleSequenceFile,
} from './app/showBuilder';
import {readDownload} from './support/files';
import {pressStageButton, setStageSwitch} from './support/stage';

const THREE_OSC_CUES = ['/one', '/two', '/three'].map(address =>
  buildOscCue(address),
);

async function createOscTemplate(app) {
  await app.addCue('OSC', 1);
  await app.enterText('Address', '/old');
  await app.tapButtons('Save as template');
  await app.enterText('Template name', 'Clip');
}

async function setTemplateAddress(app, address) {
  await app.tapButtons('Templates', 'Edit Clip');
  await app.enterText('Address', address);
  await app.tapButtons('Close', 'Back to the editor');
}

test('acceptance check 1: empty app', async ({page, app}) => {
  await expect(page.getByText('No shows yet')).toBeVisible();
  await app.createShow('Test');
  await expect(page.getByText('Test · 0 cues')).toBeVisible();
});

test('acceptance check 2: timeline to cue list', async ({page, app, touch}) => {
  await app.createShow('Test');
  await app.addCue('OSC', 1);
  await app.enterText('Start', '2');
  await app.tapButtons('Close Inspector');
  await expect(app.getCell(1, 'Start')).toHaveText('0:02.0');
  const tickAt0 = await getBounds(page.getByText('0:00', {exact: true}));
  const tickAt10 = await getBounds(page.getByText('0:10', {exact: true}));

  await touch.dragBy(app.getBlock(1), {x: (tickAt10.x - tickAt0.x) * 0.3});

  await expect(app.getCell(1, 'Start')).toHaveText('0:05.0');
});

test('acceptance check 3: linked template', async ({app}) => {
  await app.createShow('First');
  await createOscTemplate(app);
  await app.tapButtons('Templates', 'Insert', 'Linked', 'Library');
  await app.createShow('Second');
  await app.tapButtons('Templates', 'Insert', 'Linked');

  await setTemplateAddress(app, '/new');

  await expect(app.getRow(1)).toContainText('/new');
  await app.tapButtons('Library', 'Open First');
  await expect(app.getRow(2)).toContainText('/new');
});

test('acceptance check 4: snapshot template', async ({app}) => {
  await app.createShow('Test');
  await createOscTemplate(app);
  await app.tapButtons('Templates', 'Insert', 'Snapshot');

  await setTemplateAddress(app, '/new');

  await expect(app.getRow(2)).toContainText('/old');
});

test('acceptance check 5: standby without firing', async ({
  page,
  app,
  listener,
}) => {
  await app.openShowFile(
    buildSingleSequenceFile(listener.port, THREE_OSC_CUES),
  );

  await app.tapButtons('Cues', 'Stand by 3 Cue 3', 'Log');
  await expect(page.getByText('Nothing sent yet')).toBeVisible();
  expect(listener.oscMessages).toEqual([]);

  await app.tapButtons('GO');
  await expect(page.getByTestId('log-sent')).toContainText('3 Cue 3');
  expect(listAddresses(listener)).toEqual(['/three']);
});

test('acceptance check 6: display size', async ({page, app}) => {
  await app.createShow('Test');
  await app.tapButtons('Display mode', 'Size');
  await app.enterText('Timer size', '200');

  await page.reload();
  await app.tapButtons('Display mode', 'Size');
  await expect(app.getField('Timer size')).toHaveValue('200');

  await app.enterText('Timer size', '250');
  await expect(page.getByText('Enter a number from 50 to 200.')).toBeVisible();
  await expect(app.getField('Timer size')).toHaveValue('200');
});

test('acceptance check 7: undo and redo', async ({app}) => {
  await app.createShow('Test');
  await app.addCue('OSC', 1);
  await app.enterText('Name', 'Renamed');
  await app.enterText('Start', '4');
  await expect(app.getControl('Undo')).toContainText('3');

  await app.tapButtons('Undo', 'Undo');

  await expect(app.getControl('Redo')).toContainText('2');
  await expect(app.getRow(1)).toContainText('OSC cue');
  await expect(app.getCell(1, 'Start')).toHaveText('0:00.0');
});

test('acceptance check 8: DMX over network', async ({app, openUdpListener}) => {
  const node = await openUdpListener({port: 6454});
  await app.createShow('Test');
  await app.addCue('DMX', 1);
  await app.tapButtons('Add Art-Net node');
  await app.saveNetworkDevice(6454);
  await app.tapButtons('Type the level of channel 1');
  await app.enterText('Level', '255');

  await app.tapButtons('GO');

  await expect.poll(() => node.dmxFrames[0]?.levels[0]).toBe(255);
});

test('acceptance check 9: offline output', async ({
  page,
  app,
  listener,
  pressGo,
}) => {
  await app.openShowFile(
    buildSingleSequenceFile(listener.port, [buildOscCue('/one')]),
  );
  await app.addSound('bell.wav', 500, 2);
  await setStageSwitch(page, 'Wi-Fi', false);

  await pressGo();
  await pressGo();

  await app.tapButtons('Log');
  await expect(page.getByTestId('log-failed').getByText('1 Cue 1')).toHaveCSS(
    'color',
    'rgb(248, 113, 113)',
  );
  await expect(page.getByTestId('log-sent')).toContainText('2 bell');
  expect(listener.oscMessages).toEqual([]);
});

test('acceptance check 10: simplify', async ({app, listener}) => {
  const values = times(1000, index => (1 + Math.sin(index / 40)) / 2);
  const showFile = buildSingleSequenceFile(listener.port, [
    buildCurveCue(values, 9990),
  ]);
  await app.openShowFile(showFile);
  await app.getBlock(1).tap();

  await app.tapButtons('Edit curve', 'Simplify');
  await expect(app.getField('Tolerance')).toHaveValue('2');
  await app.tapButtons('Apply', 'Library', 'Options for Show');

  const {points} = JSON.parse(await readDownload(app.getControl('Export')))
    .curves[0];
  const deviations = showFile.curves[0].points.map(({tMs, v}) =>
    Math.abs(sampleCurve(points, tMs) - v),
  );
  expect(points.length).toBeLessThan(50);
  expect(Math.max(...deviations)).toBeLessThanOrEqual(0.02);
});

test('acceptance check 11: setlist jump', async ({app, listener}) => {
  const cuesBySequenceName = {
    'Song 1': [buildDmxCue({1: 255}, {durationMs: 60_000})],
    'Song 2': [buildOscCue('/intro', {name: 'Intro'})],
  };
  await app.openShowFile(
    buildShowFile({port: listener.port, cuesBySequenceName}),
  );
  await app.tapButtons('GO');
  await expect.poll(() => listener.getDmxLevel(1)).toBe(255);

  await app.tapButtons('Set', 'Jump to 2 Song 2');

  await expect.poll(() => listener.getDmxLevel(1)).toBe(0);
  const fadingFrames = listener.dmxFrames.filter(
    ({levels}) => levels[0] > 0 && levels[0] < 255,
  );
  expect(fadingFrames).not.toEqual([]);
  await expect(app.standby).toContainText('1 · Intro');
  expect(listener.oscMessages).toEqual([]);
});

test('acceptance check 12: remote', async ({page, app, listener}) => {
  await app.openShowFile(
    buildSingleSequenceFile(listener.port, THREE_OSC_CUES),
  );
  await app.tapButtons('Devices', 'Add device', 'Button remote');
  await app.tapButtons('BTHome button');
  await app.tapButtons('Stage button', 'Save');
  await app.tapSwitch('Learn GO');
  // Presses in the first half second of a scan are dropped as stale.
  await page.waitForTimeout(600);
  await pressStageButton(page, 'Click');
  await expect(app.dialog).toContainText('Click button 1');
  await app.tapButtons('Done');

  await pressStageButton(page, 'Click');

  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});
