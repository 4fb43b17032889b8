import {useId} from 'react';
import {colors} from '@/theme';
import {FIXTURE_PATCH} from '../fixturePatch';

interface FixtureProps {
  x: number;
  /** Where the beam meets the floor. */
  targetX: number;
  beamRadius: number;
  rgb: number[];
  label: string;
}

const WIDTH = 300;
const HEIGHT = 170;
const CENTRE_X = WIDTH / 2;
const TRUSS_Y = 20;
const LENS_Y = 32;
const FLOOR_Y = 150;
const WASH_XS = [32, 91, 209, 268];
// How far each wash is angled towards the centre.
const WASH_CONVERGENCE = 0.22;
const PERFORMER_PATH =
  'M145 92h10v7h4v2h-4a5.5 5.5 0 1 1-10 0h-4v-2h4zM143 111h13l13-8 2 3-13 11-1 34h-5l-2-19-2 19h-5l-1-30-3 11-3-1 4-17z';

function Fixture({x, targetX, beamRadius, rgb, label}: FixtureProps) {
  const gradientId = useId();
  const color = `rgb(${rgb.join()})`;
  return (
    <>
      <linearGradient id={gradientId} x2="0" y2="1">
        <stop stopColor={color} stopOpacity={0.9} />
        <stop offset="1" stopColor={color} stopOpacity={0.16} />
      </linearGradient>
      <g className="stage-beam">
        <path
          d={`M${x - 5} ${LENS_Y}h10L${targetX + beamRadius} ${FLOOR_Y}h${
            -2 * beamRadius
          }z`}
          fill={`url(#${gradientId})`}
        />
        <ellipse
          cx={targetX}
          cy={FLOOR_Y}
          rx={beamRadius}
          ry={9}
          fill={color}
          opacity={0.55}
        />
      </g>
      <rect
        x={x - 8}
        y={TRUSS_Y - 2}
        width={16}
        height={14}
        rx={3}
        fill={colors.badge}
      />
      <ellipse
        cx={x}
        cy={LENS_Y}
        rx={6}
        ry={2.5}
        fill={color}
        stroke={colors.outline}
      />
      <text x={x} y={12}>
        {label}
      </text>
    </>
  );
}

/** Draws FIXTURE_PATCH lit by `levels`, in which index 0 is channel 1. */
export function FixtureScene({levels}: {levels: number[]}) {
  const {spotChannel, washStartChannels, strobeChannel} = FIXTURE_PATCH;
  const getLevel = (channel: number) => levels[channel - 1] ?? 0;
  return (
    <svg
      className="stage-scene"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label="Stage lights">
      <rect
        y={FLOOR_Y - 14}
        width={WIDTH}
        height={HEIGHT}
        fill={colors.panel}
      />
      <rect y={TRUSS_Y} width={WIDTH} height={2} fill={colors.badge} />
      {washStartChannels.map((channel, index) => (
        <Fixture
          key={channel}
          x={WASH_XS[index]}
          targetX={
            WASH_XS[index] + (CENTRE_X - WASH_XS[index]) * WASH_CONVERGENCE
          }
          beamRadius={46}
          rgb={[channel, channel + 1, channel + 2].map(getLevel)}
          label={`RGB ${channel}–${channel + 2}`}
        />
      ))}
      <Fixture
        x={CENTRE_X}
        targetX={CENTRE_X}
        beamRadius={30}
        rgb={Array(3).fill(getLevel(spotChannel))}
        label={`Spot ${spotChannel}`}
      />
      <rect
        y={LENS_Y}
        width={WIDTH}
        height={HEIGHT}
        fill={colors.textSoft}
        opacity={getLevel(strobeChannel) / 255}
      />
      <path d={PERFORMER_PATH} fill={colors.active} />
      <text x={WASH_XS.at(-1)} y={HEIGHT - 3}>
        Flash {strobeChannel}
      </text>
    </svg>
  );
}
