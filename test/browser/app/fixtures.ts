import {test as baseTest} from '../support/fixtures';
import {createAppDriver} from './appDriver';

export const test = baseTest.extend({
  async app({page}, provide) {
    await provide(createAppDriver(page));
  },

  /** Receives both the Art-Net and the OSC of a show built with its port. */
  async listener({openUdpListener}, provide) {
    await provide(await openUdpListener());
  },

  /** Presses GO once the debounce of an earlier GO has expired. */
  async pressGo({page, app}, provide) {
    await provide(async () => {
      await page.waitForTimeout(300);
      await app.tapButtons('GO');
    });
  },
});

export function listAddresses(listener) {
  return listener.oscMessages.map(message => message.address);
}

export {expect} from '../support/fixtures';
