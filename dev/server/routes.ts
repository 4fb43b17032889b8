import type {IncomingMessage, ServerResponse} from 'node:http';
import {getErrorMessage} from '@/utils/errors';
import {isSameOriginRequest} from './originGuard';

type RouteHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  query: URLSearchParams,
) => void | Promise<void>;

/** Keyed by method and path, e.g. "GET /api/relay". */
export type Routes = Record<string, RouteHandler>;

export function createRouteMiddleware(routes: Routes) {
  return async (
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ): Promise<void> => {
    const [path, query] = (request.url ?? '').split('?');
    const handleRequest = routes[`${request.method} ${path}`];
    if (!handleRequest) {
      next();
    } else if (!isSameOriginRequest(request.headers)) {
      response.writeHead(403).end('Host or Origin is not the local app');
    } else {
      try {
        await handleRequest(request, response, new URLSearchParams(query));
      } catch (error) {
        response.statusCode = 400;
        response.end(getErrorMessage(error));
      }
    }
  };
}
