import {View} from 'react-native';
import {TitledSheet} from '@/components/AppSheet';
import {EmptyPanel} from '@/components/EmptyPanel';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {SliderField} from '@/components/Fields/SliderField';
import {FormScrollView} from '@/components/FormScrollView';
import {RowList} from '@/components/RowList/RowList';
import {SetlistItemRow} from '@/components/Setlist/SetlistItemRow';
import {RANGES} from '@/config/limits';
import {useDispatch, usePreferencesStore, useTransport} from '@/hooks/useApp';
import {useOpenShow} from '@/hooks/useOpenShow';
import {useRowScroller} from '@/hooks/useRowScroller';
import {layoutStyles} from '@/theme';

interface LiveSheetProps {
  onClose(): void;
}

const SCALE_FIELDS = [
  {key: 'timerScale', label: 'Timer size'},
  {key: 'nameScale', label: 'Name size'},
] as const;

export function SizeSheet({onClose}: LiveSheetProps) {
  const preferences = usePreferencesStore(state => state);
  return (
    <TitledSheet label="Text size" height={168} onClose={onClose}>
      <FormScrollView contentStyle={layoutStyles.fieldRow}>
        {SCALE_FIELDS.map(({key, label}) => (
          <View key={key} style={layoutStyles.fill}>
            <SliderField
              label={label}
              unit="%"
              range={RANGES.displayScalePercent}
              step={5}
              value={preferences[key]}
              onCommit={percent => preferences.setPreference(key, percent)}
            />
          </View>
        ))}
      </FormScrollView>
    </TitledSheet>
  );
}

export function SetlistSheet({onClose}: LiveSheetProps) {
  const {show, setlists} = useOpenShow();
  const dispatch = useDispatch();
  const scroller = useRowScroller();
  const activeSetlistId = useTransport(transport => transport.setlistId);
  const setlistId = activeSetlistId ?? show.setlistIds[0];
  const items = setlists[setlistId]?.items ?? [];

  return (
    <TitledSheet label="Jump to an item" height="86%" onClose={onClose}>
      {show.setlistIds.length > 1 && (
        <ChoiceGroup
          label="Setlist"
          choices={show.setlistIds.map(id => ({
            value: id,
            label: setlists[id].name,
          }))}
          value={setlistId}
          onChange={id => dispatch({type: 'open-setlist', setlistId: id})}
        />
      )}
      {items.length === 0 ? (
        <EmptyPanel
          icon="list"
          title="Nothing to jump to"
          help="Build a setlist from the editor's sidebar."
        />
      ) : (
        <RowList
          rows={items}
          scroller={scroller}
          renderItem={({item}) => (
            <SetlistItemRow
              setlistId={setlistId}
              item={item}
              onJump={onClose}
            />
          )}
        />
      )}
    </TitledSheet>
  );
}
