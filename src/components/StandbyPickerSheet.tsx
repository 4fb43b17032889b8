import {useDeferredValue, useMemo, useState} from 'react';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import {getChainIndex} from '@/document/chains';
import {searchCues} from '@/document/cueSearch';
import {useDispatch, useTransport} from '@/hooks/useApp';
import {useOpenShow} from '@/hooks/useOpenShow';
import {useRowScroller} from '@/hooks/useRowScroller';
import type {Cue, Id} from '@/types';
import {TitledSheet} from './AppSheet';
import {EmptyPanel} from './EmptyPanel';
import {PickerRow} from './RowList/PickerRow';
import {RowList} from './RowList/RowList';
import {SearchField} from './SearchField';

interface StandbyPickerSheetProps {
  sequenceId: Id;
  onClose(): void;
}

const ROWS_ABOVE_STANDBY = 2;

export function StandbyPickerSheet({
  sequenceId,
  onClose,
}: StandbyPickerSheetProps) {
  const dispatch = useDispatch();
  const cues = useOpenShow().cuesBySequenceId[sequenceId];
  const standbyCueId = useTransport(transport => transport.standbyCueId);
  const scroller = useRowScroller();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const rows = useMemo(
    () => searchCues(cues, appliedQuery),
    [cues, appliedQuery],
  );
  const {rowIndexByCueId} = getChainIndex(cues);
  const standbyIndex = rowIndexByCueId.get(standbyCueId ?? '') ?? 0;

  function renderRow({item: cue}: {item: Cue}) {
    const previousCue: Cue | undefined =
      cues[(rowIndexByCueId.get(cue.id) ?? 0) - 1];
    return (
      <PickerRow
        accessibleName={`Stand by ${cue.number} ${cue.name}`}
        number={cue.number}
        title={cue.name}
        detail={[CUE_KIND_INFO[cue.kind].label, cue.notes]
          .filter(Boolean)
          .join(' · ')}
        status={cue.id === standbyCueId ? 'standby' : null}
        isIndented={previousCue && previousCue.follow !== 'none'}
        onPress={() => {
          dispatch({type: 'set-standby', cueId: cue.id});
          onClose();
        }}
      />
    );
  }

  return (
    <TitledSheet label="Pick the next cue" height="86%" onClose={onClose}>
      <SearchField
        label="Find the next cue"
        query={query}
        onChange={setQuery}
      />
      {rows.length === 0 ? (
        <EmptyPanel
          icon="search"
          title="No cues to pick"
          help="Picking a cue stands it by for the next GO, and sends nothing."
        />
      ) : (
        <RowList
          key={appliedQuery}
          rows={rows}
          scroller={scroller}
          initialScrollIndex={
            appliedQuery ? 0 : Math.max(0, standbyIndex - ROWS_ABOVE_STANDBY)
          }
          renderItem={renderRow}
        />
      )}
    </TitledSheet>
  );
}
