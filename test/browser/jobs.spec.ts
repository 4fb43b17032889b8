import times from 'lodash/times';
import {installAudioMeter, readAudioPeak} from './app/audioMeter';
import {expect, listAddresses, test} from './app/fixtures';
import {buildDmxCue, buildSingleSequenceFile} from './app/showBuilder';
import {dragRow} from './app/gestures';
import {readFirstLight} from './support/showFiles';

function listColorChanges(listener) {
  return listener.dmxFrames
    .map(({levels}) => levels.subarray(0, 3).join())
    .filter((color, index, colors) => color !== colors[index - 1]);
}

test('a song: 64 colour changes on the beat, from one GO', async ({
  page,
  app,
  listener,
}) => {
  await installAudioMeter(page);
  await app.createShow('Gig');
  await app.addSound('track.wav', 17_000, 1);
  await app.tapButtons('Sequence options', 'Name, tempo and output rate');
  await app.enterText('Tempo', '240');
  await app.tapButtons('Done', 'Add at playhead', 'DMX', 'Add Art-Net node');
  await app.saveNetworkDevice(listener.port);
  await app.tapButtons('Colour');
  await app.tapRadio('Red');
  await app.tapButtons('Cue actions', 'Duplicate');
  await app.waitForInspector(3);
  await app.tapRadio('Blue');
  await app.enterText('Start', '0,25');
  await app.tapSwitch('Select');
  await app.getCell(2, 'DMX cue').tap();
  await app.tapButtons('Cue actions', 'Repeat');
  await expect(app.getField('Every')).toHaveValue('2');
  await app.getField('Times').fill('32');
  await app.tapButtons('Repeat', 'Select all', 'Link to one GO', 'Done');

  await app.tapButtons('GO');

  await expect.poll(() => readAudioPeak(page)).toBeGreaterThan(0.5);
  await expect
    .poll(() => listColorChanges(listener), {timeout: 25_000})
    .toEqual(times(64, beat => (beat % 2 === 0 ? '255,0,0' : '0,0,255')));
  await app.getField('Find a cue').fill('65');
  await expect(app.getCell(65, 'Start')).toHaveText('0:15.75');
});

test('a called act: a looping bed, two effects and a fade', async ({
  page,
  app,
  pressGo,
}) => {
  await installAudioMeter(page);
  await app.createShow('Act');
  await app.addSound('bed.wav', 1000, 1);
  await app.tapSwitch('Loop');
  await app.addSound('door.wav', 500, 2);
  await app.addSound('thunder.wav', 1500, 3);
  await app.addCue('Audio fade', 4);
  await app.enterText('Duration', '1');
  await app.tapButtons(
    'Sound to fade: Every sound',
    '1 bed',
    'Close Inspector',
  );

  await pressGo();
  await pressGo();
  await pressGo();
  await expect(app.getRow(3)).toHaveAccessibleName('Cue 3, done');
  await page.waitForTimeout(1000);
  await expect(app.getRow(1).getByText('Loop', {exact: true})).toBeVisible();
  expect(await readAudioPeak(page)).toBeGreaterThan(0.5);

  await pressGo();
  await expect.poll(() => readAudioPeak(page)).toBe(0);
  await expect(app.getControl('END')).toBeVisible();
});

test('a rehearsal: edit around cue 44 of 150 and run from it', async ({
  app,
  touch,
  listener,
  pressGo,
}) => {
  const cues = times(150, index => buildDmxCue({[index + 1]: 200}));
  await app.openShowFile(buildSingleSequenceFile(listener.port, cues));
  await app.getField('Find a cue').fill('44');
  await app.getCell(44, 'Cue 44').tap();
  await app.addCue('DMX', '44.5');
  await app.tapButtons('Ranges');
  await app.getField('Channels').fill('200-202');
  await app.inspector.getByRole('button', {name: 'Set', exact: true}).tap();
  await app.tapButtons('Close Inspector');
  await app.getCell(45, 'Cue 45').tap();
  await app.tapSwitch('Armed');
  await app.tapButtons('Close Inspector');
  await dragRow(touch, app.getRow(47), -1);

  await app.tapButtons('Stand by 44');
  for (const expectedStandby of ['44.5 ·', '45 ·', '47 ·', '46 ·']) {
    await pressGo();
    await expect(app.standby).toContainText(expectedStandby);
  }

  await expect
    .poll(() =>
      [1, 43, 44, 45, 46, 47, 48, 201].map(channel =>
        listener.getDmxLevel(channel),
      ),
    )
    .toEqual([200, 200, 200, 0, 0, 200, 0, 255]);
});

test('first-light.json plays to its end', async ({app, listener}) => {
  await app.openShowFile(
    readFirstLight({artnet: listener.port, osc: listener.port}),
  );

  await app.tapButtons('Play');

  await expect(app.standby).toContainText('10 · Bows', {timeout: 15_000});
  expect(listAddresses(listener)).toEqual(['/clip/start', '/layer/1/opacity']);
  expect(listColorChanges(listener)).toContain('255,255,140');
  await expect.poll(() => listener.getDmxLevel(1)).toBe(0);
});
