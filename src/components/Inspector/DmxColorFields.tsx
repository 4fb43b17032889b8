import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {View} from 'react-native';
import {NumberField, TextField} from '@/components/Fields/TextField';
import {DMX_CHANNEL_COUNT, RANGES} from '@/config/limits';
import {layoutStyles} from '@/theme';
import type {DmxPayload} from '@/types';
import {convertToRgb, formatRgb, type Rgb} from '@/utils/color';
import {UserError} from '@/utils/errors';
import {parseNumberRanges} from '@/utils/numberRanges';
import {ColorPalette, ColorPreview} from './ColorPalette';
import type {PayloadFieldProps} from './payloadFieldProps';

const COMPONENT_LABELS = ['Red', 'Green', 'Blue'];
const DEFAULT_FIXTURES = [1];

function getFixtures({rgbStartChannels}: DmxPayload): readonly number[] {
  return rgbStartChannels.length > 0 ? rgbStartChannels : DEFAULT_FIXTURES;
}

function readColor(payload: DmxPayload): Rgb {
  const getLevel = (offset: number) =>
    payload.channels[getFixtures(payload)[0] + offset] ?? 0;
  return [getLevel(0), getLevel(1), getLevel(2)];
}

/** Replaces the channels of the cue's previous fixtures with `color` on `fixtures`. */
function applyColor(
  payload: DmxPayload,
  fixtures: readonly number[],
  color: readonly number[],
): Partial<DmxPayload> {
  const listLevels = (starts: readonly number[]) =>
    starts.flatMap(start =>
      color.map((level, offset) => [start + offset, level]),
    );
  const previousChannels = listLevels(payload.rgbStartChannels).map(
    ([channel]) => channel,
  );
  return {
    rgbStartChannels: fixtures,
    channels: {
      ...omit(payload.channels, previousChannels),
      ...Object.fromEntries(listLevels(fixtures)),
    },
  };
}

/** "1, 4, 7" and "1-9" both give three fixtures. */
function parseFixtures(text: string): number[] {
  const starts: number[] = [];
  for (const channel of parseNumberRanges(text, RANGES.dmxChannel)) {
    if (channel > (starts.at(-1) ?? -Infinity) + 2) {
      starts.push(channel);
    }
  }
  if (starts.some(start => start + 2 > DMX_CHANNEL_COUNT)) {
    throw new UserError(
      'A fixture needs three channels, so it starts at 510 at most.',
    );
  }
  return starts;
}

export function DmxColorFields({
  payload,
  updatePayload,
}: PayloadFieldProps<'dmx'>) {
  const color = readColor(payload);
  const updateColor = (getColor: (current: Rgb) => readonly number[]) =>
    updatePayload(latest =>
      applyColor(latest, getFixtures(latest), getColor(readColor(latest))),
    );

  return (
    <>
      <TextField
        label="RGB fixtures"
        hint="the red channel of each, such as 1, 4, 7"
        keyboardType="numbers-and-punctuation"
        value={getFixtures(payload).join(', ')}
        onCommit={text =>
          updatePayload(latest =>
            applyColor(latest, parseFixtures(text), readColor(latest)),
          )
        }
      />
      <ColorPalette
        isSelected={swatch => isEqual(convertToRgb(swatch), color)}
        onSelect={swatch => updateColor(() => convertToRgb(swatch))}
      />
      <View style={layoutStyles.fieldRow}>
        {COMPONENT_LABELS.map((label, componentIndex) => (
          <NumberField
            key={label}
            label={label}
            range={RANGES.dmxLevel}
            value={color[componentIndex]}
            style={layoutStyles.fill}
            onCommit={level =>
              updateColor(current =>
                current.map((old, index) =>
                  index === componentIndex ? level : old,
                ),
              )
            }
          />
        ))}
        <ColorPreview color={formatRgb(color)} />
      </View>
    </>
  );
}
