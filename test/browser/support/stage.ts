import type {Locator, Page} from '@playwright/test';

/** Opens the virtual stage, runs `action` on its panel and collapses it again. */
async function operateStage(
  page: Page,
  action: (panel: Locator) => Promise<void>,
): Promise<void> {
  await page.getByRole('button', {name: 'Open virtual stage'}).tap();
  await action(page.getByRole('complementary', {name: 'Virtual stage'}));
  await page.getByRole('button', {name: 'Collapse virtual stage'}).tap();
}

export function setStageSwitch(
  page: Page,
  name: 'Wi-Fi' | 'Bluetooth allowed' | 'Stage uses its ports',
  isOn: boolean,
): Promise<void> {
  return operateStage(page, panel =>
    panel.getByRole('switch', {name}).setChecked(isOn),
  );
}

/** Makes the BTHome button (STAGE_BUTTON in dev/addresses.ts) advertise one event. */
export function pressStageButton(
  page: Page,
  name: 'Click' | 'Double' | 'Hold',
): Promise<void> {
  return operateStage(page, panel => panel.getByRole('button', {name}).tap());
}

/** Imports the sample show, and makes the stage listen on its fixed ports. */
export function loadSampleShow(page: Page): Promise<void> {
  return operateStage(page, async panel => {
    await panel.getByRole('button', {name: 'Load sample show'}).tap();
    await page.getByRole('button', {name: 'GO', exact: true}).waitFor();
  });
}
