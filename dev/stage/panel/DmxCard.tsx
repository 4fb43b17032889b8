import {STAGE_PORTS} from '../../addresses';
import {FIXTURE_PATCH} from '../fixturePatch';
import type {UniverseSnapshot} from '../stageApi';
import {FixtureScene} from './FixtureScene';
import {formatAddress, MessageList, StageCard} from './StageCard';

const MIN_BAR_COUNT = 16;
const MAX_LEVEL = 255;

function LevelBars({universe, levels}: UniverseSnapshot) {
  const barCount = Math.max(MIN_BAR_COUNT, levels.length);
  const path = levels
    .map((level, index) => `M${index},${MAX_LEVEL}v${-level}h0.8v${level}z`)
    .join('');
  return (
    <div className="stage-row">
      <span className="stage-detail">
        Universe {universe} · 1–{barCount}
      </span>
      <svg
        className="stage-levels"
        viewBox={`0 0 ${barCount} ${MAX_LEVEL}`}
        preserveAspectRatio="none"
        role="img"
        aria-label={`Levels ${levels.join(', ')}`}>
        <path d={path} />
      </svg>
    </div>
  );
}

export function DmxCard({universes}: {universes?: UniverseSnapshot[]}) {
  const patchedUniverse = universes?.find(
    ({universe}) => universe === FIXTURE_PATCH.universe,
  );
  return (
    <StageCard
      kind="dmx"
      title="Art-Net node"
      address={formatAddress(STAGE_PORTS.artnet)}>
      <FixtureScene levels={patchedUniverse?.levels ?? []} />
      {universes?.length ? (
        universes.map(snapshot => (
          <LevelBars key={snapshot.universe} {...snapshot} />
        ))
      ) : (
        <MessageList lines={universes && []} />
      )}
    </StageCard>
  );
}
