import type {HttpClient} from '@/types';
import {createFetchHttpClient} from '@/utils/fetchHttpClient';
import {getDestinationError, type NetworkScope} from './loopbackGuard';

export function createNodeHttp(scope: NetworkScope): HttpClient {
  return createFetchHttpClient(async (url, init) => {
    const error = getDestinationError(new URL(url).hostname, scope);
    if (error) {
      throw error;
    }
    // A redirect could lead outside the scope.
    return fetch(url, {...init, redirect: 'error'});
  });
}
