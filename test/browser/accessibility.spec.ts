import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './app/fixtures';
import {loadSampleShow} from './support/stage';

const ANIMATION_MS = 500;

/** Each route starts in the multiview of the sample show. */
const ROUTES = {
  'the multiview during a run': ['GO'],
  'the audio Inspector': ['Overture'],
  'the DMX Inspector': ['Slow sunset'],
  'the bulb Inspector': ['Lamp glows'],
  'a menu': ['Add cue'],
  'the standby picker': ['Cues'],
  'the setlist panel': ['Friday'],
  'the Template Library': ['Templates'],
  'a device form': ['Devices', 'Edit Stage node'],
  'Device Setup': ['Devices'],
  'the log': ['GO', 'Log'],
  'the recorder': ['Overture', 'Record curve'],
  'Display mode': ['Display mode', 'Size'],
};

async function listSeriousViolations(page) {
  await page.waitForTimeout(ANIMATION_MS);
  const {violations} = await new AxeBuilder({page}).include('#app').analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

test('the Library has no serious violations', async ({page}) => {
  expect(await listSeriousViolations(page)).toEqual([]);
});

for (const [screenName, buttonNames] of Object.entries(ROUTES)) {
  test(`${screenName} has no serious violations`, async ({page, app}) => {
    await loadSampleShow(page);
    await app.tapButtons(...buttonNames);
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
