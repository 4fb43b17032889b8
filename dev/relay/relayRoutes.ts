import {json} from 'node:stream/consumers';
import type {NetworkScope} from '../node/loopbackGuard';
import {createNodeHttp} from '../node/nodeHttp';
import {createNodeUdp, getLocalHost} from '../node/nodeUdp';
import {openEventStream} from '../server/eventStream';
import type {Routes} from '../server/routes';
import {createBatcher} from './batcher';
import {RELAY_PATH, type RelayCommand, type RelayEvent} from './messages';
import {createRelaySession, type RelaySession} from './relaySession';

/** A session lasts as long as its event stream, so a closed page frees its sockets. */
export function createRelayRoutes(scope: NetworkScope): Routes {
  const udp = createNodeUdp(scope);
  const http = createNodeHttp(scope);
  const sessions = new Map<string | null, RelaySession>();

  return {
    [`GET ${RELAY_PATH}`](_request, response, query) {
      const sessionId = query.get('session');
      const emit = createBatcher<RelayEvent>(
        openEventStream(response),
        setImmediate,
      );
      const session = createRelaySession({udp, http, emit});
      sessions.set(sessionId, session);
      response.on('close', () => {
        session.close();
        sessions.delete(sessionId);
      });
      emit({type: 'connected', localHost: getLocalHost(scope)});
    },

    async [`POST ${RELAY_PATH}`](request, response, query) {
      const commands = (await json(request)) as RelayCommand[];
      const session = sessions.get(query.get('session'));
      if (!session) {
        throw new Error(`Relay session ${query.get('session')} is not open`);
      }
      commands.forEach(session.runCommand);
      // Deferred, so that the packets leave before the response is written.
      setImmediate(() => response.writeHead(204).end());
    },
  };
}
