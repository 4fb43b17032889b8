import {fromByteArray, toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import type {
  HttpClient,
  HttpResponse,
  UdpSocketOptions,
  UdpTransport,
} from '@/types';
import type {RelayCall, RelayCommand, RelayEvent} from './messages';

export interface RelayClient {
  udp: UdpTransport;
  http: HttpClient;
  /** The address at which devices reach the relay's sockets. */
  localHost: string;
}

type ResultCallback = (error: Error | null, response?: HttpResponse) => void;

/** Gives a page real UDP and HTTP through the development server. */
export function connectRelay(): Promise<RelayClient> {
  const worker = new Worker(new URL('./relayWorker.ts', import.meta.url), {
    type: 'module',
  });
  const resultCallbacks = new Map<number, ResultCallback>();
  const sockets = new Map<number, UdpSocketOptions>();
  let nextId = 1;

  function postCommand(call: RelayCall, onResult: ResultCallback = noop): void {
    const command: RelayCommand = {...call, commandId: nextId++};
    resultCallbacks.set(command.commandId, onResult);
    worker.postMessage(command);
  }

  function runCommand(call: RelayCall): Promise<HttpResponse | undefined> {
    return new Promise((resolve, reject) =>
      postCommand(call, (error, response) =>
        error ? reject(error) : resolve(response),
      ),
    );
  }

  const udp: UdpTransport = {
    async openSocket(options) {
      const socketId = nextId++;
      await runCommand({type: 'open-socket', socketId, port: options.port});
      sockets.set(socketId, options);
      return {
        send(bytes, destination, onSent) {
          const base64 = fromByteArray(bytes);
          postCommand({type: 'send', socketId, base64, destination}, onSent);
        },
        close() {
          sockets.delete(socketId);
          postCommand({type: 'close-socket', socketId});
        },
      };
    },
  };

  const http: HttpClient = {
    sendRequest(request) {
      const requestId = nextId++;
      const response = runCommand({type: 'send-request', requestId, request});
      return {
        response: response as Promise<HttpResponse>,
        abort: () => postCommand({type: 'abort-request', requestId}),
      };
    },
  };

  return new Promise(resolve => {
    function handleEvent(event: RelayEvent): void {
      switch (event.type) {
        case 'connected':
          resolve({udp, http, localHost: event.localHost});
          break;
        case 'disconnected':
          sockets.forEach(socket =>
            socket.onError(new Error('Relay event stream closed')),
          );
          sockets.clear();
          break;
        case 'result':
          resultCallbacks.get(event.commandId)?.(
            event.error === undefined ? null : new Error(event.error),
            event.response,
          );
          resultCallbacks.delete(event.commandId);
          break;
        case 'packet':
          sockets.get(event.socketId)?.onPacket({
            bytes: toByteArray(event.base64),
            sender: event.sender,
            timestampMs: event.timestampMs,
          });
          break;
        case 'socket-error':
          sockets.get(event.socketId)?.onError(new Error(event.error));
          break;
      }
    }
    worker.onmessage = ({data}: MessageEvent<RelayEvent[]>) =>
      data.forEach(handleEvent);
  });
}
