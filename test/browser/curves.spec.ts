import {encodeOscMessage} from '@/protocols/osc';
import {getBounds} from './app/appDriver';
import {expect, test} from './app/fixtures';
import {buildCurveCue, buildSingleSequenceFile} from './app/showBuilder';
import {readDownload} from './support/files';

const RECORDER_PORT = 9000;

async function exportPoints(app) {
  await app.tapButtons('Library', 'Options for Show');
  return JSON.parse(await readDownload(app.getControl('Export'))).curves[0]
    .points;
}

/** Where the editor draws a point of the 4 s curve, whose values span 0 to 1. */
async function getPointPosition(page, tMs, value) {
  const {x, y, width, height} = await getBounds(page.getByTestId('curve'));
  return {
    x: x + 16 + ((width - 48) * tMs) / 4000,
    y: y + 40 + (height - 80) * (1 - value),
  };
}

test.beforeEach(async ({app, listener}) => {
  const cue = buildCurveCue([0, 0.5, 1, 0.5, 0], 4000);
  await app.openShowFile(buildSingleSequenceFile(listener.port, [cue]));
  await app.getBlock(1).tap();
});

test.describe('the recorder', () => {
  function sendPosition(listener, x, y) {
    const args = [x, y].map(value => ({type: 'f', value}));
    listener.sendPacket(
      encodeOscMessage({address: '/xy', args}),
      RECORDER_PORT,
    );
  }

  test.beforeEach(async ({page, app, listener}) => {
    await app.tapButtons('Record curve');
    await page.getByText('starts on the first value').waitFor();
    sendPosition(listener, 0.25, 0.75);
    await page.getByText('2 points').waitFor();
    sendPosition(listener, 0.5, 1);
    await page.getByText('4 points').waitFor();
  });

  test('adds a track for each argument in one undo step', async ({app}) => {
    await app.tapButtons('Finish');
    await expect(app.getControl('Simplify')).toBeVisible();
    await app.tapButtons('Back to the editor');
    await expect(app.getControl(/^Track \/xy/)).toHaveCount(2);
    await expect(app.getControl('Undo')).toContainText('1');
  });

  test('keeps the take when its screen is left', async ({app}) => {
    await app.tapButtons('Back to the editor');
    await expect(app.getControl(/^Track \/xy/)).toHaveCount(2);
  });

  test('asks before the show is closed during a take', async ({app}) => {
    await app.tapButtons('Library');
    await expect(app.dialog).toContainText('will be lost');
  });

  test('counts a malformed packet and keeps recording', async ({
    page,
    listener,
  }) => {
    listener.sendPacket(Uint8Array.of(1, 2, 3), RECORDER_PORT);
    sendPosition(listener, 0, 0);
    await expect(page.getByText('1 malformed packet dropped')).toBeVisible();
    await expect(page.getByText('6 points')).toBeVisible();
  });
});

test.describe('the curve editor', () => {
  test.beforeEach(async ({app}) => {
    await app.tapButtons('Edit curve');
  });

  test('moves a selected range as a group', async ({page, app, touch}) => {
    await app.tapSwitch('Select');
    await touch.dragTo(
      await getPointPosition(page, 500, 0.9),
      await getPointPosition(page, 2500, 0.1),
    );
    await expect(page.getByText('2 points selected')).toBeVisible();
    await touch.dragTo(
      await getPointPosition(page, 1000, 0.5),
      await getPointPosition(page, 1000, 0.25),
    );
    const values = (await exportPoints(app)).map(point => point.v.toFixed(2));
    expect(values).toEqual(['0.00', '0.25', '0.75', '0.50', '0.00']);
  });

  test('stops a Bézier handle at the next point', async ({
    page,
    app,
    touch,
  }) => {
    const point = await getPointPosition(page, 1000, 0.5);
    await page.touchscreen.tap(point.x, point.y);
    await app.tapButtons('Bézier');
    await expect(app.getControl('Bézier')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await touch.dragTo(
      await getPointPosition(page, 1333, 0.5),
      await getPointPosition(page, 3000, 0.2),
    );
    const {outHandle} = (await exportPoints(app))[1];
    expect(outHandle.dt).toBeGreaterThan(334);
    expect(outHandle.dt).toBeLessThanOrEqual(1000);
  });

  test('Smooth range lowers a peak', async ({app}) => {
    await app.tapButtons('Smooth range');
    expect((await exportPoints(app))[2].v).toBeLessThan(0.9);
  });
});
