import {execFile} from 'node:child_process';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import type {HttpServer, InlineConfig} from 'vite';
import {LOOPBACK_HOST} from '../addresses';
import type {NetworkScope} from '../node/loopbackGuard';
import {createRelayRoutes} from '../relay/relayRoutes';
import {createStageRoutes} from '../stage/stageRoutes';
import {createRouteMiddleware} from './routes';

interface AppServerOptions extends NetworkScope {
  /** 0 binds an ephemeral port. If another port is in use, the next is tried. */
  port: number;
}

interface AppServer {
  url: string;
  close(): Promise<void>;
}

const CONFIG_FILE = path.join(__dirname, '../vite.config.mts');
const VITE_CLI = path.join(__dirname, '../../node_modules/vite/bin/vite.js');

// Cross-origin isolation enables SharedArrayBuffer and a 5 µs performance.now().
const ISOLATION_HEADERS = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

function createViteConfig({port, allowLan}: AppServerOptions): InlineConfig {
  const middleware = createRouteMiddleware({
    ...createRelayRoutes({allowLan}),
    ...createStageRoutes(),
  });
  const serverOptions = {
    host: LOOPBACK_HOST,
    port,
    cors: false,
    headers: ISOLATION_HEADERS,
  };
  return {
    configFile: CONFIG_FILE,
    logLevel: 'warn',
    clearScreen: false,
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      {
        name: 'routes',
        configureServer(server) {
          server.middlewares.use(middleware);
        },
        configurePreviewServer(server) {
          server.middlewares.use(middleware);
        },
      },
    ],
  };
}

function getServerUrl(httpServer: HttpServer | null): string {
  const {port} = httpServer?.address() as AddressInfo;
  return `http://${LOOPBACK_HOST}:${port}/`;
}

/** Serves the source with hot reloading, the relay and the virtual stage. */
export async function serveSource(
  options: AppServerOptions,
): Promise<AppServer> {
  const {createServer} = await import('vite');
  const server = await createServer(createViteConfig(options));
  await server.listen();
  return {url: getServerUrl(server.httpServer), close: () => server.close()};
}

/** Writes build/browser. A child process keeps Vite's NODE_ENV and memory out of this one. */
export async function buildProductionApp(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [VITE_CLI, 'build', '--config', CONFIG_FILE, '--logLevel', 'error'],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
}

/** Serves the output of `buildProductionApp` on an ephemeral port, with the relay. */
export async function serveProductionApp(): Promise<AppServer> {
  const {preview} = await import('vite');
  const server = await preview(createViteConfig({port: 0, allowLan: false}));
  return {url: getServerUrl(server.httpServer), close: () => server.close()};
}
