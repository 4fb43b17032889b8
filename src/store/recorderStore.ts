import {createStore} from 'zustand/vanilla';
import {
  createCurveRecorder,
  IDLE_RECORDER_STATE,
  type CurveRecorder,
} from '@/engine/recorder';
import type {RecorderState, Scheduler, UdpTransport} from '@/types';

interface RecorderStoreOptions {
  udp: UdpTransport;
  scheduler: Scheduler;
}

export function createRecorderStore(options: RecorderStoreOptions) {
  return createStore<RecorderState & CurveRecorder>(set => ({
    ...IDLE_RECORDER_STATE,
    ...createCurveRecorder({...options, onChange: state => set(state)}),
  }));
}
