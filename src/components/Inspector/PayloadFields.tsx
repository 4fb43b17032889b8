import type {ComponentType} from 'react';
import type {CueKind} from '@/types';
import {AudioFields} from './AudioFields';
import {BleFields} from './BleFields';
import {BulbFields} from './BulbFields';
import {CurveFields} from './CurveFields';
import {DmxFields} from './DmxFields';
import {MidiFields} from './MidiFields';
import {OscFields} from './OscFields';
import type {PayloadFieldProps} from './payloadFieldProps';
import {VideoFields} from './VideoFields';

const FIELDS_BY_KIND: {
  [Kind in CueKind]: ComponentType<PayloadFieldProps<Kind>>;
} = {
  audio: AudioFields,
  dmx: DmxFields,
  osc: OscFields,
  midi: MidiFields,
  bulb: BulbFields,
  ble: BleFields,
  video: VideoFields,
  curve: CurveFields,
};

export function PayloadFields<Kind extends CueKind>({
  kind,
  ...fieldProps
}: PayloadFieldProps<Kind> & {kind: Kind}) {
  const Fields: ComponentType<PayloadFieldProps<Kind>> = FIELDS_BY_KIND[kind];
  return <Fields {...fieldProps} />;
}
