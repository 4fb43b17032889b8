import {createResponder} from './fakeSupport';

export const FAKE_BRIDGE_KEY = 'fake-bridge-key';

function getBridgeReply({method, url}) {
  if (method === 'POST') {
    return [{success: {username: FAKE_BRIDGE_KEY}}];
  }
  if (method === 'PUT') {
    return [{success: {}}];
  }
  return url.endsWith('/config')
    ? {name: 'Fake bridge'}
    : {1: {name: 'Lamp', state: {hue: 0}}};
}

/** An HttpClient that answers as a Hue bridge on which every call succeeds. */
export function createFakeHttp({clock, scheduler}) {
  const {respond, setBehavior} = createResponder(scheduler);
  const requests = [];
  let getReply = getBridgeReply;

  return {
    sendRequest(request) {
      const record = {...request, atMs: clock.now(), isAborted: false};
      requests.push(record);
      let abort;
      const response = new Promise((resolve, reject) => {
        abort = () => {
          record.isAborted = true;
          reject(new Error(`Aborted: ${request.url}`));
        };
        respond(
          () => ({status: 200, body: JSON.stringify(getReply(request))}),
          `Network request failed: ${request.url}`,
        ).then(resolve, reject);
      });
      return {response, abort};
    },

    requests,
    setBehavior,
    /** Answers every request with `reply`. Null restores the default replies. */
    setReply(reply) {
      getReply = reply === null ? getBridgeReply : () => reply;
    },
  };
}
