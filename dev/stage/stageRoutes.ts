import {STAGE_PORTS} from '../addresses';
import {openEventStream} from '../server/eventStream';
import type {Routes} from '../server/routes';
import {startStageDevices, type StageDevices} from './devices/stageDevices';
import {IDLE_SNAPSHOT, STAGE_PATHS, type StageSnapshot} from './stageApi';

const SNAPSHOT_INTERVAL_MS = 33;

export function createStageRoutes(): Routes {
  let leaseCount = 0;
  // Each change waits for the previous one, so a port is closed before it is bound again.
  let pendingDevices = Promise.resolve<StageDevices | null>(null);

  function changeLeaseCount(delta: 1 | -1): void {
    leaseCount += delta;
    pendingDevices = pendingDevices.then(async devices => {
      if (leaseCount > 0) {
        return devices ?? startStageDevices(STAGE_PORTS);
      }
      await devices?.close();
      return null;
    });
  }

  return {
    [`GET ${STAGE_PATHS.lease}`](_request, response) {
      openEventStream(response);
      changeLeaseCount(1);
      response.on('close', () => changeLeaseCount(-1));
    },

    [`GET ${STAGE_PATHS.snapshots}`](_request, response) {
      const sendSnapshot = openEventStream<StageSnapshot>(response);
      let sentJson = '';
      const interval = setInterval(async () => {
        const snapshot = (await pendingDevices)?.getSnapshot() ?? IDLE_SNAPSHOT;
        const json = JSON.stringify(snapshot);
        if (json !== sentJson) {
          sentJson = json;
          sendSnapshot(snapshot);
        }
      }, SNAPSHOT_INTERVAL_MS);
      response.on('close', () => clearInterval(interval));
    },

    async [`POST ${STAGE_PATHS.linkButton}`](_request, response) {
      (await pendingDevices)?.pressLinkButton();
      response.writeHead(204).end();
    },
  };
}
