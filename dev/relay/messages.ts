import type {HttpRequest, HttpResponse, UdpAddress} from '@/types';

/** GET streams a session's events; POST runs its commands. Both take `?session=ID`. */
export const RELAY_PATH = '/api/relay';

export type RelayCall =
  | {type: 'open-socket'; socketId: number; port: number}
  | {type: 'send'; socketId: number; base64: string; destination: UdpAddress}
  | {type: 'close-socket'; socketId: number}
  | {type: 'send-request'; requestId: number; request: HttpRequest}
  | {type: 'abort-request'; requestId: number};

/** Each command is answered by one `result` event with its `commandId`. */
export type RelayCommand = RelayCall & {commandId: number};

export type RelayEvent =
  | {type: 'connected'; localHost: string}
  | {type: 'disconnected'}
  | {type: 'result'; commandId: number; error?: string; response?: HttpResponse}
  | {
      type: 'packet';
      socketId: number;
      base64: string;
      sender: UdpAddress;
      timestampMs: number;
    }
  | {type: 'socket-error'; socketId: number; error: string};
