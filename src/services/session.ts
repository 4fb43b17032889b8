import type {
  Device,
  DeviceStatus,
  FiredCue,
  MessageCueKind,
  Rig,
  Scheduler,
  SendResult,
} from '@/types';

export interface ServiceContext {
  rig: Rig;
  scheduler: Scheduler;
}

/** What a session may use. Health reports are ignored once it is closed. */
export interface DeviceContext extends ServiceContext {
  /** A change to any field but `name`, which can be outdated, replaces the session. */
  device: Device;
  setHealth(status: DeviceStatus, message?: string): void;
  /** Reports whether the platform blocks this device's traffic without an error. */
  setNetworkBlocked(isBlocked: boolean): void;
  /** Logs an event that belongs to the device and not to one cue. */
  logResult(result: SendResult): void;
}

/** The live side of one Device record, while a show is open. */
export interface DeviceSession {
  test(): Promise<SendResult>;
  /** Called on foreground, and for network devices also on a link change. */
  reconnect?(): void;
  /** Drops queued sends and silences the device. */
  panic?(): void;
  close(): void;
}

export interface SendOutcome extends SendResult {
  /** When the message left its queue. Absent if it never did. */
  sentAtMs?: number;
}

export interface Output<Kind extends MessageCueKind> extends DeviceSession {
  /** Never rejects, and settles within `SEND_TIMEOUT_MS` of leaving its queue. */
  send(firedCue: FiredCue<Kind>): Promise<SendOutcome>;
}
