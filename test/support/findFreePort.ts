import {openUdpListener} from '../browser/support/udpListener';

export async function findFreePort() {
  const listener = await openUdpListener();
  await listener.close();
  return listener.port;
}
