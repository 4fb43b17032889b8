import {STAGE_BLE_DEVICE} from '../../dev/addresses';
import {startHueBridge} from '../../dev/stage/devices/hueBridge';
import {expect, listAddresses, test} from './app/fixtures';
import {buildOscCue, buildSingleSequenceFile} from './app/showBuilder';
import {setStageSwitch} from './support/stage';

async function openStage(page, app) {
  await app.tapButtons('Open virtual stage');
  return page.getByRole('complementary', {name: 'Virtual stage'});
}

test.beforeEach(async ({app, listener}) => {
  await app.openShowFile(
    buildSingleSequenceFile(listener.port, [buildOscCue('/one')]),
  );
});

test('a host name is refused beside the address field', async ({app}) => {
  await app.tapButtons('Devices', 'Add device', 'OSC target');
  await app.getField('IP address').fill('localhost');
  await app.tapButtons('Save');
  await expect(app.dialog.getByRole('alert')).toContainText('IPv4 address');
});

test('removing a device says how many cues use it', async ({app}) => {
  await app.tapButtons('Devices', 'Remove Target');
  await expect(app.dialog).toContainText('used by 1 cue');
});

test('an Art-Net node that answers a poll is online', async ({page, app}) => {
  await setStageSwitch(page, 'Stage uses its ports', true);
  await app.tapButtons('Devices', 'Edit Node');
  await app.saveNetworkDevice(6454);
  const card = page.getByRole('group', {name: 'Node'});
  await card.getByRole('button', {name: 'Test'}).tap();
  await expect(card).toContainText(/Online.*Last test/);
});

test('denied Bluetooth shows a banner that links to settings', async ({
  page,
  app,
}) => {
  await setStageSwitch(page, 'Bluetooth allowed', false);
  await app.tapButtons('Devices', 'Add device', 'BLE device');
  await expect(app.dialog.getByRole('alert')).toContainText('Bluetooth');
  await app.tapButtons('Cancel');
  await expect(page.getByRole('alert')).toContainText(
    /Bluetooth is not allowed.*Open settings/,
  );
});

test('a MIDI cue reaches the chosen port', async ({page, app}) => {
  await app.addCue('MIDI', 2);
  await app.tapButtons('Add MIDI port', 'Stage keyboard', 'Save');
  await app.tapButtons('Program change');
  await app.enterText('Program', '5');
  await app.tapButtons('Send now');
  await expect(await openStage(page, app)).toContainText('C0 05');
});

test('a BLE cue writes hex as it was typed', async ({page, app}) => {
  await app.addCue('BLE', 2);
  await app.tapButtons('Add BLE device', STAGE_BLE_DEVICE.name, 'Save');
  await app.tapButtons(/^Characteristic/, STAGE_BLE_DEVICE.characteristicUuid);
  await app.enterText('Bytes', '0x0a,0xff');
  await app.tapButtons('Send now');
  await expect(await openStage(page, app)).toContainText('0A FF');
});

test('a bulb cue colours a light after pairing', async ({app}) => {
  const bridge = await startHueBridge({port: 0});
  try {
    await app.addCue('Bulb', 2);
    await app.tapButtons('Add Bulb bridge');
    await app.saveNetworkDevice(bridge.port);
    await expect(app.dialog).toContainText('link button');
    bridge.pressLinkButton();
    await app.tapButtons('Done', /^Light/, 'Table lamp');
    await app.tapRadio('Blue');
    await app.tapButtons('Send now');
    await expect
      .poll(() => bridge.lights[1].state)
      .toMatchObject({on: true, hue: 43690, sat: 254});
  } finally {
    await bridge.close();
  }
});

test('a video cue starts its clip on a player', async ({page, app}) => {
  await setStageSwitch(page, 'Stage uses its ports', true);
  await app.addCue('Video', 2);
  await app.tapButtons('Add Video player');
  await app.saveNetworkDevice(7450);
  await app.enterText('Clip', 'rain.mp4');
  await app.tapButtons('Send now');
  await expect(await openStage(page, app)).toContainText('rain.mp4');
});

test('a learned pedal key is GO', async ({page, app, listener}) => {
  await app.tapButtons('Devices', 'Add device', 'Button remote', 'Save');
  await app.tapSwitch('Learn GO');
  await page.keyboard.press('PageDown');
  await expect(app.dialog).toContainText('Click PageDown');
  expect(listener.oscMessages).toEqual([]);
  await app.tapButtons('Done');
  await page.keyboard.press('PageDown');
  await expect.poll(() => listAddresses(listener)).toEqual(['/one']);
});
