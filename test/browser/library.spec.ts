import {expect, test} from './app/fixtures';
import {importShow, readDownload} from './support/files';
import {readFirstLight} from './support/showFiles';

test.beforeEach(async ({app, listener}) => {
  await app.openShowFile(
    readFirstLight({artnet: listener.port, osc: listener.port}),
  );
  await app.tapButtons('Library');
});

test('a swipe deletes a show after a confirmation', async ({
  page,
  app,
  touch,
}) => {
  await touch.dragBy(app.getControl('Open First light'), {x: -200});
  await app.tapButtons('Delete');
  await expect(page.getByText('No shows yet')).toBeVisible();
});

test('a long press offers to duplicate a show', async ({app, touch}) => {
  await touch.longPress(app.getControl('Open First light'));
  await app.tapButtons('Duplicate');
  await expect(app.getControl(/^Open First light/)).toHaveCount(2);
});

test('a renamed show keeps its name after a restart', async ({page, app}) => {
  await app.tapButtons('Options for First light', 'Rename');
  await app.enterText('Name', ' Première ');
  await page.reload();
  await expect(app.getControl('Open Première')).toBeVisible();
});

test('an empty name is refused in the dialog', async ({app}) => {
  await app.tapButtons('New show', 'Create');
  await expect(app.dialog.getByRole('alert')).toContainText(
    'must not be empty',
  );
});

test('an exported show imports with the same cues', async ({app}) => {
  await app.tapButtons('Options for First light');
  await app.openShowFile(
    JSON.parse(await readDownload(app.getControl('Export'))),
  );
  await expect.poll(app.listRowNumbers).toEqual(['1', '2', '3', '4', '5']);
});

test('a refused import names the field and adds no show', async ({
  page,
  app,
}) => {
  const showFile = readFirstLight();
  showFile.cues[0].payload.universe = -1;
  await importShow(page, showFile);
  await expect(app.dialog).toContainText('universe');
  await app.tapButtons('OK');
  await expect(app.getControl(/^Open First light/)).toHaveCount(1);
});

test('leaving a show asks first while output is live', async ({app}) => {
  await app.tapButtons('Open First light', 'GO', 'Library');
  await expect(app.dialog).toContainText('Output is live');
});
