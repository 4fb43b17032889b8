import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {LOOPBACK_HOST} from '../../addresses';
import {
  applyLightState,
  createHueError,
  createHueLights,
  type HueLights,
} from './hueLights';

interface HueBridge {
  port: number;
  /** Mutated as commands arrive. */
  lights: HueLights;
  pressLinkButton(): void;
  isLinkButtonActive(): boolean;
  close(): Promise<void>;
}

interface HueBridgeOptions {
  /** 0 binds an ephemeral port. */
  port: number;
  /** The key that pairing returns. It is valid from the start. */
  username?: string;
}

const LINK_WINDOW_MS = 30_000;
const BRIDGE_CONFIG = {
  name: 'Stage bridge',
  apiversion: '1.60.0',
  bridgeid: '020000FFFE000003',
  modelid: 'BSB002',
};

/** A Hue API v1 bridge on loopback. Like a real one, it returns errors with HTTP 200. */
export async function startHueBridge({
  port,
  username = randomBytes(20).toString('hex'),
}: HueBridgeOptions): Promise<HueBridge> {
  const lights = createHueLights();
  let linkWindowEndAtMs = -Infinity;

  const isLinkButtonActive = () => performance.now() < linkWindowEndAtMs;

  function pairClient({devicetype}: {devicetype?: string}) {
    if (!devicetype) {
      return [createHueError(5, '/', 'invalid/missing parameters in body')];
    }
    return isLinkButtonActive()
      ? [{success: {username}}]
      : [createHueError(101, '', 'link button not pressed')];
  }

  function handleResource(method: string, address: string, body: string) {
    const lightId = address.split('/')[2];
    const light = Object.hasOwn(lights, lightId) ? lights[lightId] : null;
    const route = `${method} ${address}`;
    if (route === 'GET /config') {
      return BRIDGE_CONFIG;
    }
    if (route === 'GET /lights') {
      return lights;
    }
    if (light && route === `GET /lights/${lightId}`) {
      return light;
    }
    if (light && route === `PUT /lights/${lightId}/state`) {
      return applyLightState(light, address, JSON.parse(body));
    }
    return [createHueError(3, address, `resource, ${address}, not available`)];
  }

  function handleRequest(method: string, url: string, body: string): unknown {
    if (method === 'GET' && url === '/api/config') {
      return BRIDGE_CONFIG;
    }
    if (method === 'POST' && url === '/api') {
      return pairClient(JSON.parse(body));
    }
    const prefix = `/api/${username}`;
    return url.startsWith(`${prefix}/`)
      ? handleResource(method, url.slice(prefix.length), body)
      : [createHueError(1, '/', 'unauthorized user')];
  }

  const server = createServer(async (request, response) => {
    const result = await text(request)
      .then(body => handleRequest(request.method!, request.url!, body))
      .catch(() => [createHueError(2, '', 'body contains invalid json')]);
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(result));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    lights,
    pressLinkButton() {
      linkWindowEndAtMs = performance.now() + LINK_WINDOW_MS;
    },
    isLinkButtonActive,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
