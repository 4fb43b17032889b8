import type {Locator, Page} from '@playwright/test';
import {chooseFile, createWavFile, importShow} from '../support/files';

type ControlRole = 'button' | 'radio' | 'switch';

/** Operates the app by touch, finding controls by their accessible names. */
export function createAppDriver(page: Page) {
  const getControl = (name: string | RegExp, role: ControlRole = 'button') =>
    page.getByRole(role, {name, exact: true});
  const getField = (name: string) =>
    page.getByRole('textbox', {name, exact: true});
  const getRow = (cueNumber: string | number) =>
    page.getByTestId(`row-${cueNumber}`);
  const getCell = (cueNumber: string | number, column: string) =>
    getRow(cueNumber).getByRole('button', {name: new RegExp(`^${column}`)});
  const inspector = page.getByRole('region', {name: 'Inspector'});

  async function tapButtons(...names: Array<string | RegExp>): Promise<void> {
    for (const name of names) {
      await getControl(name).tap();
    }
  }

  async function enterText(fieldName: string, text: string | number) {
    await getField(fieldName).tap();
    await getField(fieldName).fill(String(text));
    await page.keyboard.press('Enter');
  }

  /** The cue's Inspector replaces the previous one a frame or two after the tap. */
  async function waitForInspector(cueNumber: string | number): Promise<void> {
    await inspector
      .getByText(new RegExp(`^\\w+ cue ${cueNumber}( |$)`))
      .waitFor();
  }

  return {
    inspector,
    standby: page.getByTestId('standby'),
    dialog: page.getByRole('dialog'),
    getControl,
    getField,
    getRow,
    getCell,
    getBlock: (cueNumber: string | number) =>
      page.getByTestId(`block-${cueNumber}`),
    tapButtons,
    tapRadio: (name: string) => getControl(name, 'radio').tap(),
    tapSwitch: (name: string | RegExp) => getControl(name, 'switch').tap(),
    enterText,
    waitForInspector,

    async createShow(name: string): Promise<void> {
      await tapButtons('New show');
      await enterText('Name', name);
      await page.getByText('No cues yet').waitFor();
    },

    async openShowFile(showFile: object): Promise<void> {
      await importShow(page, showFile);
      await page.getByTestId(/^row-/).first().waitFor();
    },

    async addCue(kindLabel: string, expectedNumber: string | number) {
      await tapButtons('Add cue', kindLabel);
      await waitForInspector(expectedNumber);
    },

    async addSound(
      fileName: string,
      durationMs: number,
      expectedNumber: number,
    ) {
      await tapButtons('Add cue');
      await chooseFile(
        getControl('Audio'),
        createWavFile(fileName, durationMs),
      );
      await waitForInspector(expectedNumber);
    },

    /** Completes an open device dialog with a loopback address. */
    async saveNetworkDevice(port: number): Promise<void> {
      await getField('IP address').fill('127.0.0.1');
      await getField('Port').fill(String(port));
      await tapButtons('Save');
    },

    /** Cue numbers of the mounted rows, from top to bottom. */
    listRowNumbers: () =>
      page
        .getByTestId(/^row-/)
        .evaluateAll(rows =>
          rows
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(row => row.dataset.testid!.slice('row-'.length)),
        ),
  };
}

/** Retries, because a zoom replaces a block's element. `waitFor` bounds the wait. */
export async function getBounds(locator: Locator) {
  let bounds = null;
  while (!bounds) {
    await locator.waitFor();
    bounds = await locator.boundingBox();
  }
  return bounds;
}
