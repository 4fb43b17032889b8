import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {SelectionMenuButton} from '@/components/Editor/SelectionMenuButton';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import {detachCue, saveCueAsTemplate} from '@/document/edits';
import {showNotice} from '@/hooks/notices';
import {useDispatch, useDocumentStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useEdits} from '@/hooks/useEdits';
import {useSequenceId} from '@/hooks/useOpenShow';
import {useWidthClass} from '@/hooks/useWidthClass';
import {cueKindIcons, layoutStyles} from '@/theme';
import type {Cue} from '@/types';

export interface InspectorHeaderProps {
  cue: Cue;
  /** How the cue fires. */
  triggerText: string;
  problem: string | null;
  onClose(): void;
}

export function InspectorHeader({
  cue,
  triggerText,
  problem,
  onClose,
}: InspectorHeaderProps) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const target = {sequenceId: useSequenceId(), cueId: cue.id};
  const {getSelectedCues} = useEditorReader();
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();
  const isNarrow = useWidthClass() === 'narrow';
  const isLocked = useDocumentStore(state => state.isLocked);
  const templateName = useDocumentStore(
    ({workspace}) =>
      cue.templateId && workspace.templates[cue.templateId]?.name,
  );

  function promptForTemplate(): void {
    openDialog({
      type: 'prompt',
      title: 'Save as template',
      fieldLabel: 'Template name',
      initialText: cue.name,
      submitLabel: 'Save',
      onSubmit: name =>
        tryEdit(saveCueAsTemplate({...target, name}), () =>
          showNotice('Saved to Templates. This cue is not linked to it.'),
        ),
    });
  }

  function sendSelectedCue(): void {
    for (const latestCue of getSelectedCues()) {
      dispatch({type: 'send-now', cue: latestCue});
    }
  }

  return (
    <View style={layoutStyles.row}>
      <AppIcon name={cueKindIcons[cue.kind]} size={24} tone={cue.kind} />
      <View style={layoutStyles.fill}>
        <AppText variant="row" numberOfLines={1}>
          {triggerText}
        </AppText>
        <AppText
          variant="detail"
          tone={(problem && 'failed') || (isLocked ? 'standby' : 'muted')}
          numberOfLines={1}>
          {[
            `${CUE_KIND_INFO[cue.kind].label} cue ${cue.number}`,
            problem,
            isLocked && 'The show is locked',
            templateName && `Linked to ${templateName}`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <AppButton label="Send now" icon="send" onPress={sendSelectedCue} />
      {cue.linkMode === 'linked' && (
        <AppButton
          label="Detach from template"
          icon="scissors"
          isIconOnly
          onPress={() => applyEdit(detachCue(target))}
        />
      )}
      <AppButton
        label="Save as template"
        icon="copy"
        isIconOnly={isNarrow}
        onPress={promptForTemplate}
      />
      <AppButton
        label="Record curve"
        icon="activity"
        isIconOnly={isNarrow}
        onPress={() => navigation.navigate('CurveEditor', {cueId: null})}
      />
      <SelectionMenuButton />
      <AppButton
        label="Close Inspector"
        icon="x"
        isIconOnly
        onPress={onClose}
      />
    </View>
  );
}
