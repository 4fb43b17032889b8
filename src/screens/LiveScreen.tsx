import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {CurrentCuePanel} from '@/components/Live/CurrentCuePanel';
import {FailureIndicator} from '@/components/Live/FailureIndicator';
import {getLiveFontSizes} from '@/components/Live/liveFontSizes';
import {SetlistSheet, SizeSheet} from '@/components/Live/LiveSheets';
import {StandbyCard} from '@/components/Live/StandbyCard';
import {ScreenHeader} from '@/components/ScreenHeader';
import {StandbyPickerSheet} from '@/components/StandbyPickerSheet';
import {
  useEditorStore,
  usePreferencesStore,
  useTransport,
} from '@/hooks/useApp';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSequence} from '@/hooks/useOpenShow';
import {useWidthClass} from '@/hooks/useWidthClass';
import {layoutStyles} from '@/theme';
import type {ShowDocument, ShowPosition} from '@/types';

function describeSetlistPosition(show: ShowDocument, position: ShowPosition) {
  const setlist = position.setlistId ? show.setlists[position.setlistId] : null;
  const item = setlist?.items.find(({id}) => id === position.setlistItemId);
  if (!setlist || !item) {
    return show.show.name;
  }
  const text = `${setlist.name} · ${item.order + 1} of ${setlist.items.length}`;
  const nextItem = setlist.items.at(item.order + 1);
  return nextItem
    ? `${text} · then ${show.sequences[nextItem.sequenceId].name}`
    : text;
}

export function LiveScreen() {
  const navigation = useNavigation();
  const {show, sequence: shownSequence} = useSequence();
  const sequence = useTransport(
    ({sequenceId}) => show.sequences[sequenceId ?? ''] ?? shownSequence,
  );
  const subtitle = useTransport(transport =>
    describeSetlistPosition(show, transport),
  );
  const nameScale = usePreferencesStore(state => state.nameScale);
  const timerScale = usePreferencesStore(state => state.timerScale);
  const [sheet, setSheet] = useState<'size' | 'setlist' | 'cues' | null>(null);
  const isNarrow = useWidthClass() === 'narrow';
  const closeSheet = () => setSheet(null);
  const {size, onLayout} = useMeasuredSize();
  const fontSizes = size && getLiveFontSizes({...size, nameScale, timerScale});

  // Leaving shows the sequence that was last on stage.
  const showSequence = useEditorStore(state => state.showSequence);
  useEffect(() => showSequence(sequence.id), [showSequence, sequence.id]);
  // Android's Back is an edge swipe, which is easily made by accident on stage.
  useHardwareBack(closeSheet);

  return (
    <>
      <ScreenHeader
        title={sequence.name}
        titleVariant="title"
        subtitle={subtitle}
        leadingButton={
          <AppButton
            label="Leave display mode"
            icon="x"
            isIconOnly
            onPress={navigation.goBack}
          />
        }>
        <FailureIndicator />
        <AppButton
          label="Size"
          icon="type"
          isIconOnly={isNarrow}
          onPress={() => setSheet('size')}
        />
        <AppButton
          label="Setlist"
          icon="list"
          isIconOnly={isNarrow}
          onPress={() => setSheet('setlist')}
        />
        <AppButton label="Cues" icon="menu" onPress={() => setSheet('cues')} />
      </ScreenHeader>
      <View style={layoutStyles.fill} onLayout={onLayout}>
        {fontSizes && (
          <>
            <CurrentCuePanel fontSizes={fontSizes} />
            <StandbyCard fontSizes={fontSizes} />
          </>
        )}
      </View>
      {sheet === 'size' && <SizeSheet onClose={closeSheet} />}
      {sheet === 'setlist' && <SetlistSheet onClose={closeSheet} />}
      {sheet === 'cues' && (
        <StandbyPickerSheet sequenceId={sequence.id} onClose={closeSheet} />
      )}
    </>
  );
}
