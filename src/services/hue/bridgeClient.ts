import {decodeHueReply, HUE_ERROR_TYPES, type HueCall} from '@/protocols/hue';
import {getDeviceAddress} from '@/services/deviceAddress';
import {
  createFailure,
  type Failure,
  NO_ADDRESS,
  NO_LINK,
} from '@/services/outcomes';
import type {DeviceContext} from '@/services/session';
import {settleWithTimeout} from '@/services/timers';
import type {HttpResponse, Result} from '@/types';

export const BRIDGE_UNREACHABLE = createFailure(
  'The bridge cannot be reached. Check the address.',
);
export const NOT_A_BRIDGE = createFailure(
  'Something answered, but not as a Hue bridge does. Check the address.',
);
export const LINK_BUTTON_NOT_PRESSED = createFailure(
  'The link button on the bridge was not pressed.',
);
const FAILURE_BY_ERROR_TYPE: Partial<Record<number, Failure>> = {
  [HUE_ERROR_TYPES.unauthorizedKey]: createFailure(
    'The bridge no longer knows this tablet. Pair it again.',
  ),
  [HUE_ERROR_TYPES.unknownLight]: createFailure('The bridge has no such bulb.'),
  [HUE_ERROR_TYPES.unsupportedField]: createFailure(
    'The bulb does not support this colour or brightness.',
  ),
  [HUE_ERROR_TYPES.linkButtonNotPressed]: LINK_BUTTON_NOT_PRESSED,
  [HUE_ERROR_TYPES.lightIsOff]: createFailure('The bulb is switched off.'),
};

interface BridgeClientOptions {
  context: DeviceContext;
  /** Called after each call. `failure` is null if the bridge answered at all. */
  onReachability(failure: Failure | null): void;
}

export type CallBridge = <Value>(
  call: HueCall<Value>,
) => Promise<Result<Value>>;

/** No result quotes the bridge or the HTTP client: their errors can contain the key. */
export function createBridgeClient({
  context: {rig, scheduler, device},
  onReachability,
}: BridgeClientOptions): CallBridge {
  const address = getDeviceAddress(device);

  async function sendRequest({
    method,
    path,
    body,
  }: HueCall<unknown>): Promise<Result<HttpResponse>> {
    if (!address) {
      return NO_ADDRESS;
    }
    if (!rig.link.getState().isConnected) {
      return NO_LINK;
    }
    const url = `http://${address.host}:${address.port}${path}`;
    const request = rig.http.sendRequest({method, url, body});
    const response = await settleWithTimeout(request.response, {
      rig,
      scheduler,
      rejectionFailure: BRIDGE_UNREACHABLE,
    });
    if (!response.ok) {
      request.abort();
    }
    return response;
  }

  return async function callBridge(call) {
    const response = await sendRequest(call);
    const reply = response.ok && decodeHueReply(call, response.value.body);
    if (!reply) {
      const failure = response.ok ? NOT_A_BRIDGE : response;
      onReachability(failure);
      return failure;
    }
    onReachability(null);
    if (reply.ok) {
      return reply;
    }
    return (
      FAILURE_BY_ERROR_TYPE[reply.errorType] ??
      createFailure(`The bridge refused, with error ${reply.errorType}.`)
    );
  };
}
