import {createFetchHttpClient} from '@/utils/fetchHttpClient';

const REQUEST = {method: 'PUT', url: 'http://127.0.0.1/state', body: '{}'};

function sendRequest() {
  const fetchUrl = jest.fn(async () => new Response('[]', {status: 404}));
  const request = createFetchHttpClient(fetchUrl).sendRequest(REQUEST);
  return {request, init: fetchUrl.mock.calls[0][1]};
}

test('sends the body as JSON', () => {
  expect(sendRequest().init).toMatchObject({
    method: 'PUT',
    body: '{}',
    headers: {'Content-Type': 'application/json'},
  });
});

test('resolves to the status and body text', async () => {
  expect(await sendRequest().request.response).toEqual({
    status: 404,
    body: '[]',
  });
});

test('abort signals the fetch', () => {
  const {request, init} = sendRequest();
  request.abort();
  expect(init.signal.aborted).toBe(true);
});
