import type {HttpClient} from '@/types';

type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export function createFetchHttpClient(fetchUrl: FetchFunction): HttpClient {
  return {
    sendRequest({method, url, body}) {
      const controller = new AbortController();
      const response = fetchUrl(url, {
        method,
        body,
        headers: body === undefined ? {} : {'Content-Type': 'application/json'},
        signal: controller.signal,
      }).then(async fetchResponse => ({
        status: fetchResponse.status,
        body: await fetchResponse.text(),
      }));
      return {response, abort: () => controller.abort()};
    },
  };
}
