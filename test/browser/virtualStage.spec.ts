import {STAGE_PORTS} from '../../dev/addresses';
import {getBounds} from './app/appDriver';
import {expect, test} from './app/fixtures';
import {readFirstLight} from './support/showFiles';
import {loadSampleShow, setStageSwitch} from './support/stage';

test('the collapsed stage takes no width from the app', async ({page}) => {
  expect((await getBounds(page.locator('#app'))).width).toBe(1366);
});

test('the open stage leaves the app 1024 px', async ({page, app}) => {
  await app.tapButtons('Open virtual stage');
  expect((await getBounds(page.locator('#app'))).width).toBe(1024);
});

test('the stage shows the levels and messages of a show', async ({
  page,
  app,
}) => {
  await setStageSwitch(page, 'Stage uses its ports', true);
  await app.openShowFile(readFirstLight());

  await app.tapButtons('Open virtual stage', 'GO');

  await expect(page.getByRole('img', {name: 'Levels 255'})).toBeVisible();
  await expect(page.getByTestId('stage-osc')).toContainText(
    '/clip/start · i 1 · s “Première”',
  );
});

test('a taken port is reported, and the app still sends to it', async ({
  page,
  app,
  openUdpListener,
}) => {
  const node = await openUdpListener({port: STAGE_PORTS.artnet});
  await setStageSwitch(page, 'Stage uses its ports', true);
  await app.openShowFile(readFirstLight());

  await app.tapButtons('Open virtual stage', 'GO');

  await expect(page.getByText('Another program has port 6454')).toBeVisible();
  await expect.poll(() => node.getDmxLevel(1)).toBe(255);
});

test('a listener started during a show gets the released Art-Net port', async ({
  page,
  app,
  openUdpListener,
}) => {
  await setStageSwitch(page, 'Stage uses its ports', true);
  await app.openShowFile(readFirstLight());
  await app.tapButtons('Open virtual stage', 'GO');
  await page.getByRole('img', {name: 'Levels 255'}).waitFor();

  await app.tapSwitch(/^Stage uses its ports/);
  await expect(page.getByTestId('stage-dmx')).toContainText('Not listening');
  const node = await openUdpListener({port: STAGE_PORTS.artnet});

  await expect.poll(() => node.getDmxLevel(1)).toBe(255);
});

test('the sample show has a paired bridge', async ({page, app, pressGo}) => {
  await loadSampleShow(page);

  await pressGo();
  await pressGo();
  await pressGo();
  await app.tapButtons('Open virtual stage');

  await expect(page.getByRole('img', {name: 'Table lamp is on'})).toBeVisible();
});

test('the sample show starts its video on both players', async ({
  page,
  app,
}) => {
  await loadSampleShow(page);

  await app.tapButtons('Finale', 'GO', 'Open virtual stage');

  await expect(
    page.getByTestId('stage-video').getByText('playing'),
  ).toHaveCount(2);
});

test('loading the sample twice adds its devices once', async ({page, app}) => {
  await loadSampleShow(page);
  await app.tapButtons('Library');
  await loadSampleShow(page);

  await app.tapButtons(/^Devices/);

  await expect(page.getByRole('group', {name: 'Stage bridge'})).toHaveCount(1);
});
