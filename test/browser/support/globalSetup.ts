import {buildProductionApp} from '../../../dev/server/appServer';

export default async function buildAppUnderTest(): Promise<void> {
  if (!process.env.APP_URL) {
    await buildProductionApp();
  }
}
