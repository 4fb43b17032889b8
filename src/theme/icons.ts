import type {FeatherIconName} from '@react-native-vector-icons/feather/static';
import type {CueKind, DeviceKind, Follow} from '@/types';

export type GlyphName = FeatherIconName;

export const cueKindIcons: Record<CueKind, GlyphName> = {
  audio: 'music',
  dmx: 'sun',
  osc: 'radio',
  midi: 'sliders',
  bulb: 'zap',
  ble: 'bluetooth',
  video: 'film',
  curve: 'activity',
};

export const deviceKindIcons: Record<DeviceKind, GlyphName> = {
  artnet: cueKindIcons.dmx,
  osc: cueKindIcons.osc,
  midi: cueKindIcons.midi,
  bulb: cueKindIcons.bulb,
  ble: cueKindIcons.ble,
  video: cueKindIcons.video,
  remote: 'disc',
};

export const followIcons: Record<Follow, GlyphName> = {
  none: 'minus',
  'auto-continue': 'chevrons-down',
  'auto-follow': 'corner-right-down',
};
