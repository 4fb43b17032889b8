import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
  PendingHttpRequest,
  UdpAddress,
  UdpSocket,
  UdpTransport,
} from '@/types';
import {getErrorMessage} from '@/utils/errors';
import type {RelayCommand, RelayEvent} from './messages';

interface RelaySessionOptions {
  udp: UdpTransport;
  http: HttpClient;
  emit(event: RelayEvent): void;
}

export interface RelaySession {
  runCommand(command: RelayCommand): void;
  close(): void;
}

/** Owns the sockets and HTTP requests of one page. */
export function createRelaySession({
  udp,
  http,
  emit,
}: RelaySessionOptions): RelaySession {
  const sockets = new Map<number, UdpSocket>();
  const requests = new Map<number, PendingHttpRequest>();
  let isClosed = false;

  async function openSocket(socketId: number, port: number): Promise<void> {
    const socket = await udp.openSocket({
      port,
      onPacket({bytes, sender, timestampMs}) {
        const base64 = Buffer.from(bytes).toString('base64');
        emit({type: 'packet', socketId, base64, sender, timestampMs});
      },
      onError: error =>
        emit({type: 'socket-error', socketId, error: error.message}),
    });
    if (isClosed) {
      socket.close();
    } else {
      sockets.set(socketId, socket);
    }
  }

  function sendPacket(
    socketId: number,
    base64: string,
    destination: UdpAddress,
  ): Promise<void> {
    const socket = sockets.get(socketId);
    if (!socket) {
      throw new Error(`Relay socket ${socketId} is not open`);
    }
    return new Promise((resolve, reject) =>
      socket.send(Buffer.from(base64, 'base64'), destination, error =>
        error ? reject(error) : resolve(),
      ),
    );
  }

  function closeSocket(socketId: number): void {
    sockets.get(socketId)?.close();
    sockets.delete(socketId);
  }

  function sendRequest(requestId: number, request: HttpRequest) {
    const pendingRequest = http.sendRequest(request);
    requests.set(requestId, pendingRequest);
    return pendingRequest.response.finally(() => requests.delete(requestId));
  }

  async function dispatchCommand(
    command: RelayCommand,
  ): Promise<HttpResponse | void> {
    switch (command.type) {
      case 'open-socket':
        return openSocket(command.socketId, command.port);
      case 'send':
        return sendPacket(
          command.socketId,
          command.base64,
          command.destination,
        );
      case 'close-socket':
        return closeSocket(command.socketId);
      case 'send-request':
        return sendRequest(command.requestId, command.request);
      case 'abort-request':
        return requests.get(command.requestId)?.abort();
    }
  }

  return {
    runCommand(command) {
      const {commandId} = command;
      dispatchCommand(command).then(
        response =>
          emit({type: 'result', commandId, response: response ?? undefined}),
        error =>
          emit({type: 'result', commandId, error: getErrorMessage(error)}),
      );
    },
    close() {
      isClosed = true;
      sockets.forEach(socket => socket.close());
      requests.forEach(request => request.abort());
    },
  };
}
