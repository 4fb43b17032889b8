import {RANGES} from '@/config/limits';
import type {ReceivedOscMessage} from '@/protocols/osc';
import {formatClock} from '@/utils/timeText';
import {LOOPBACK_HOST, STAGE_PORTS} from '../../addresses';
import type {HueLight} from '../devices/hueLights';
import {pressLinkButton} from '../page/stageClient';
import type {DeviceSnapshots, PlayerSnapshot} from '../stageApi';
import {formatAddress, MessageList, StageCard} from './StageCard';

interface BridgeCardProps {
  bridge?: DeviceSnapshots['bridge'];
}

interface VideoCardProps {
  left?: PlayerSnapshot;
  right?: PlayerSnapshot;
}

const TEST_PATTERN_MS_PER_PX = 40;

function formatOscMessage({address, args}: ReceivedOscMessage): string {
  const argumentTexts = args.map(({type, value}) => {
    if (typeof value === 'number') {
      return `${type} ${Number(value.toFixed(3))}`;
    }
    return typeof value === 'string' ? `${type} “${value}”` : type;
  });
  return [address, ...argumentTexts].join(' · ');
}

export function OscCard({messages}: {messages?: ReceivedOscMessage[]}) {
  return (
    <StageCard
      kind="osc"
      title="OSC target"
      address={formatAddress(STAGE_PORTS.osc)}>
      <MessageList lines={messages?.map(formatOscMessage)} />
    </StageCard>
  );
}

function getBulbStyle({
  on,
  bri,
  hue = 0,
  sat = 0,
  transitiontime,
}: HueLight['state']) {
  const turns = hue / RANGES.bulbHue.max;
  const whitePercent = 100 * (1 - sat / RANGES.bulbSaturation.max);
  const alpha = on ? Math.sqrt(bri / RANGES.bulbBrightness.max) : 0;
  return {
    color: `hwb(${turns}turn ${whitePercent}% 0% / ${alpha})`,
    transitionDuration: `${transitiontime * 100}ms`,
  };
}

export function BridgeCard({bridge}: BridgeCardProps) {
  return (
    <StageCard
      kind="bulb"
      title="Bulb bridge"
      address={formatAddress(STAGE_PORTS.bridge)}>
      {bridge ? (
        <div className="stage-columns">
          {Object.values(bridge.lights).map(({name, state}) => (
            <div key={name} className="stage-detail">
              <div
                className="stage-bulb"
                role="img"
                aria-label={`${name} is ${state.on ? 'on' : 'off'}`}
                style={getBulbStyle(state)}
              />
              {name}
            </div>
          ))}
          <button
            className="stage-button"
            aria-label="Link button"
            aria-pressed={bridge.isLinkButtonActive}
            onClick={pressLinkButton}>
            Link
          </button>
        </div>
      ) : (
        <MessageList />
      )}
    </StageCard>
  );
}

/** The pattern's offset is the clip position, so players that are in step look the same. */
function PlayerScreen({port, player}: {port: number; player?: PlayerSnapshot}) {
  const patternOffsetPx = (player?.positionMs ?? 0) / TEST_PATTERN_MS_PER_PX;
  return (
    <div className="stage-detail">
      <div
        className="stage-screen"
        data-phase={player?.phase}
        style={{backgroundPositionX: patternOffsetPx}}>
        {player?.clip && (
          <>
            <strong>{formatClock(player.positionMs, 1)}</strong>
            {player.clip}
          </>
        )}
      </div>
      Port {port} · {player?.phase ?? 'off'}
    </div>
  );
}

export function VideoCard({left, right}: VideoCardProps) {
  return (
    <StageCard kind="video" title="Video players" address={LOOPBACK_HOST}>
      <div className="stage-columns">
        <PlayerScreen port={STAGE_PORTS.leftPlayer} player={left} />
        <PlayerScreen port={STAGE_PORTS.rightPlayer} player={right} />
      </div>
    </StageCard>
  );
}
