import type {Unsubscribe} from '@/types/result';

export interface UdpAddress {
  /** IPv4 address. */
  host: string;
  port: number;
}

export interface UdpPacket {
  bytes: Uint8Array;
  sender: UdpAddress;
  /** Arrival time with an arbitrary origin: use differences only. */
  timestampMs: number;
}

export interface UdpSocketOptions {
  /** 0 binds an ephemeral port. Other ports are bound with address reuse. */
  port: number;
  onPacket(packet: UdpPacket): void;
  /** Called for errors after the bind. */
  onError(error: Error): void;
}

export interface UdpSocket {
  /**
   * Reads `bytes` before it returns. On iOS a send error closes the socket and
   * `onSent` is never called. On Android concurrent sends can be reordered.
   */
  send(
    bytes: Uint8Array,
    destination: UdpAddress,
    onSent: (error: Error | null) => void,
  ): void;
  close(): void;
}

export interface UdpTransport {
  /** Resolves once the socket is bound, and rejects if the bind fails. */
  openSocket(options: UdpSocketOptions): Promise<UdpSocket>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  /** JSON text. */
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface PendingHttpRequest {
  response: Promise<HttpResponse>;
  abort(): void;
}

export interface HttpClient {
  /** Has no timeout: the caller aborts. */
  sendRequest(request: HttpRequest): PendingHttpRequest;
}

export interface LinkState {
  /** Wi-Fi or Ethernet is up. Mobile data does not count. */
  isConnected: boolean;
  /** The tablet's IPv4 address on that link. */
  address: string | null;
}

export interface LinkMonitor {
  getState(): LinkState;
  subscribe(listener: (state: LinkState) => void): Unsubscribe;
}
