import {expect, test as baseTest, type Page} from '@playwright/test';
import {serveProductionApp} from '../../../dev/server/appServer';
import {createTouchscreen, type Touchscreen} from './touch';
import {openUdpListener, type UdpListener} from './udpListener';

interface TestFixtures {
  touch: Touchscreen;
  /** Listeners are closed when the test ends. */
  openUdpListener: typeof openUdpListener;
}

/** Loads the app with the virtual stage collapsed and its ports released. */
export async function openApp(page: Page, appUrl: string): Promise<void> {
  await page.goto(`${appUrl}?stage=off`);
  await page.locator('#app > div').waitFor();
}

export const test = baseTest.extend<TestFixtures, {appUrl: string}>({
  appUrl: [
    async ({}, provide) => {
      if (process.env.APP_URL) {
        await provide(process.env.APP_URL);
        return;
      }
      const server = await serveProductionApp();
      await provide(server.url);
      await server.close();
    },
    {scope: 'worker'},
  ],

  async page({page, appUrl}, provide) {
    page.on('pageerror', error =>
      expect.soft(error.stack, 'uncaught error in the page').toBeNull(),
    );
    await openApp(page, appUrl);
    await provide(page);
  },

  async touch({page}, provide) {
    await provide(await createTouchscreen(page));
  },

  async openUdpListener({}, provide) {
    const listeners: UdpListener[] = [];
    await provide(async address => {
      const listener = await openUdpListener(address);
      listeners.push(listener);
      return listener;
    });
    await Promise.all(listeners.map(listener => listener.close()));
  },
});

export {expect};
