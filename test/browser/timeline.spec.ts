import {getBounds} from './app/appDriver';
import {expect, listAddresses, test} from './app/fixtures';
import {dragBlockEdge} from './app/gestures';
import {
  buildDmxCue,
  buildOscCue,
  buildSingleSequenceFile,
} from './app/showBuilder';

const CUES = [
  buildDmxCue(
    {1: 255},
    {startMs: 10_000, durationMs: 10_000, trackName: 'Front'},
  ),
  buildOscCue('/two', {startMs: 25_000}),
  buildDmxCue({2: 255}, {startMs: 300_000, trackName: 'Back'}),
];

/** Block 1 is 10 s long. */
async function getPxPerSecond(app) {
  return (await getBounds(app.getBlock(1))).width / 10;
}

test.beforeEach(async ({app, listener}) => {
  await app.openShowFile(buildSingleSequenceFile(listener.port, CUES));
});

test('a swipe that starts on a block scrolls and edits nothing', async ({
  app,
  touch,
}) => {
  const before = await getBounds(app.getBlock(1));
  await touch.dragBy(app.getBlock(1), {x: -80});
  expect((await getBounds(app.getBlock(1))).x).toBeLessThan(before.x - 50);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('a row shows the start of its block during a drag', async ({
  app,
  touch,
}) => {
  await touch.dragBy(
    app.getBlock(1),
    {x: 3 * (await getPxPerSecond(app))},
    {
      holdMs: 500,
      beforeRelease: () => expect(app.getCell(1, 'Start')).toHaveText('0:13.0'),
    },
  );
  await expect(app.getControl('Undo')).toContainText('1');
});

test('a cancelled drag changes nothing', async ({app, touch}) => {
  await app.getBlock(1).tap();
  const {x, y, width} = await getBounds(app.getBlock(1));
  await touch.dispatchTouch('touchStart', [{x: x + width / 2, y: y + 20}]);
  for (const distance of [4, 20, 40]) {
    await touch.dispatchTouch('touchMove', [
      {x: x + width / 2 + distance, y: y + 20},
    ]);
  }
  await expect(app.getCell(1, 'Start')).not.toHaveText('0:10.0');
  await touch.dispatchTouch('touchCancel', []);
  await expect(app.getCell(1, 'Start')).toHaveText('0:10.0');
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('dragging the end edge changes the duration', async ({app, touch}) => {
  await app.getBlock(1).tap();
  await dragBlockEdge(
    touch,
    app.getBlock(1),
    'end',
    8 * (await getPxPerSecond(app)),
  );
  await expect(app.getCell(1, 'Duration')).toHaveText('0:18.0');
});

test('dragging the start edge keeps the end', async ({app, touch}) => {
  await app.getBlock(1).tap();
  await dragBlockEdge(
    touch,
    app.getBlock(1),
    'start',
    4 * (await getPxPerSecond(app)),
  );
  await expect(app.getCell(1, 'Start')).toHaveText('0:14.0');
  await expect(app.getCell(1, 'Duration')).toHaveText('0:06.0');
});

test('a selection moves together', async ({app, touch}) => {
  await app.tapSwitch('Select');
  await app.getBlock(1).tap();
  await app.getBlock(2).tap();
  await touch.dragBy(app.getBlock(2), {x: 5 * (await getPxPerSecond(app))});
  await expect(app.getCell(1, 'Start')).toHaveText('0:15.0');
  await expect(app.getCell(2, 'Start')).toHaveText('0:30.0');
});

test('a block moves to another track of its kind', async ({app, touch}) => {
  const backTrack = await getBounds(app.getControl('Track Back'));
  await touch.dragBy(app.getBlock(1), {y: 160}, {holdMs: 500});
  await expect
    .poll(async () => (await app.getBlock(1).boundingBox())?.y)
    .toBeGreaterThan(backTrack.y);
});

test('a drag held at the edge scrolls the timeline', async ({
  page,
  app,
  touch,
}) => {
  const tracks = await getBounds(page.getByTestId('tracks'));
  await touch.dragTo(
    app.getBlock(1),
    {x: tracks.x + tracks.width - 20, y: tracks.y + 40},
    {
      holdMs: 500,
      beforeRelease: () =>
        expect(app.getCell(1, 'Start')).toHaveText(/^[1-9]:/),
    },
  );
});

test('a pinch zooms about the fingers', async ({app, touch}) => {
  const before = await getBounds(app.getBlock(2));
  const pxPerSecond = await getPxPerSecond(app);
  await touch.pinch(app.getBlock(2), 2.5);
  await expect
    .poll(() => getPxPerSecond(app))
    .toBeGreaterThan(1.6 * pxPerSecond);
  expect(
    Math.abs((await getBounds(app.getBlock(2))).x - before.x),
  ).toBeLessThan(12);
});

test('zoom is remembered after a restart', async ({page, app}) => {
  const pxPerSecond = await getPxPerSecond(app);
  await app.tapButtons('Zoom in');
  await expect.poll(() => getPxPerSecond(app)).toBeCloseTo(2 * pxPerSecond, 0);
  await page.reload();
  await expect.poll(() => getPxPerSecond(app)).toBeCloseTo(2 * pxPerSecond, 0);
});

test('zoom to fit shows the last cue', async ({app}) => {
  await app.tapButtons('Zoom to fit');
  await expect(app.getBlock(3)).toBeInViewport();
});

test('selecting a row reveals its block', async ({app}) => {
  await app.getCell(3, 'Cue 3').tap();
  await expect(app.getBlock(3)).toBeInViewport();
});

test('dragging the playhead moves standby and sends nothing', async ({
  page,
  app,
  touch,
  listener,
}) => {
  const ruler = await getBounds(page.getByTestId('ruler'));
  await touch.dragBy(
    {x: ruler.x + 60, y: ruler.y + 20},
    {x: 15 * (await getPxPerSecond(app))},
  );
  await expect(app.standby).toContainText('2 · Cue 2');
  expect(listener.dmxFrames).toEqual([]);
});

test('a muted track sends nothing', async ({app, listener, pressGo}) => {
  await app.tapButtons('Track Front', 'Mute');
  await pressGo();
  await pressGo();
  await expect.poll(() => listAddresses(listener)).toEqual(['/two']);
  expect(listener.dmxFrames).toEqual([]);
});

test('deleting a track deletes its cues', async ({app}) => {
  await app.tapButtons('Track Front', 'Delete');
  await expect(app.dialog).toContainText('Every cue on this track');
  await app.tapButtons('Delete');
  await expect.poll(app.listRowNumbers).toEqual(['2', '3']);
});

test('the timeline follows the playhead', async ({app, pressGo}) => {
  await pressGo();
  await pressGo();
  await pressGo();
  await expect(app.getBlock(3)).toBeInViewport();
});

test('the divider resizes the panes, and is remembered', async ({
  page,
  touch,
}) => {
  const getListWidth = async () =>
    (await getBounds(page.getByTestId('cue-list'))).width;
  const widthBefore = await getListWidth();
  await touch.dragBy(page.getByRole('slider', {name: 'Divider'}), {x: -100});
  await expect.poll(getListWidth).toBeGreaterThan(widthBefore + 80);
  await page.reload();
  await expect.poll(getListWidth).toBeGreaterThan(widthBefore + 80);
});
