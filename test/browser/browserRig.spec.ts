import {createStepCues} from '../../bench/wire/workloads';
import {createWorkloadShowFile} from '../../bench/wire/workloadShowFile';
import {expect, test} from './app/fixtures';
import {readFirstLight} from './support/showFiles';

test('a show of 20,000 cues survives an immediate reload', async ({
  page,
  app,
  listener,
}) => {
  await app.openShowFile(
    createWorkloadShowFile(createStepCues(20_000), listener.port),
  );

  await page.reload();

  await expect(page.getByText(/20,?000 cues/).last()).toBeVisible({
    timeout: 20_000,
  });
});

test('Space does not also press the focused button', async ({
  page,
  app,
  listener,
}) => {
  const {port} = listener;
  await app.openShowFile(readFirstLight({artnet: port, osc: port}));
  await app.getControl('Stop').focus();

  await page.keyboard.press('Space');

  // Stop would have cancelled this message, which follows GO by 250 ms.
  await expect.poll(() => listener.oscMessages).toHaveLength(1);
});

test('a second tab waits until the first is closed', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByText('No shows yet')).toBeVisible();
});
