import type {ReactNode} from 'react';
import {PickerRow} from '@/components/RowList/PickerRow';
import {useDispatch, useEditorStore, useTransport} from '@/hooks/useApp';
import {useOpenShow} from '@/hooks/useOpenShow';
import {isTransportActive} from '@/store/playbackStore';
import type {Id, SetlistItem} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import {formatElapsed} from '@/utils/timeText';

interface SetlistItemRowProps {
  setlistId: Id;
  item: SetlistItem;
  onJump(): void;
  children?: ReactNode;
}

export function SetlistItemRow({
  setlistId,
  item,
  onJump,
  children,
}: SetlistItemRowProps) {
  const dispatch = useDispatch();
  const showSequence = useEditorStore(state => state.showSequence);
  const {sequences, cuesBySequenceId} = useOpenShow();
  const status = useTransport(transport => {
    if (transport.setlistItemId !== item.id) {
      return null;
    }
    return isTransportActive(transport) ? 'running' : 'standby';
  });
  const {name, durationMs} = sequences[item.sequenceId];
  const cueCount = cuesBySequenceId[item.sequenceId].length;

  return (
    <PickerRow
      accessibleName={`Jump to ${item.order + 1} ${name}`}
      number={String(item.order + 1)}
      title={name}
      detail={`${formatQuantity(cueCount, 'cue')} · ${formatElapsed(
        durationMs,
      )}`}
      status={status}
      onPress={() => {
        dispatch({type: 'jump-to-item', setlistId, itemId: item.id});
        showSequence(item.sequenceId);
        onJump();
      }}>
      {children}
    </PickerRow>
  );
}
