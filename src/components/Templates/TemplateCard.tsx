import {useNavigation} from '@react-navigation/native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {ListCard} from '@/components/ListCard';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import {describePayload} from '@/document/cueSummary';
import {deleteTemplate, insertTemplate} from '@/document/edits';
import {useApp} from '@/hooks/useApp';
import {createDeleteRequest, useDialogs} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useEdits} from '@/hooks/useEdits';
import {useSequenceId} from '@/hooks/useOpenShow';
import {cueKindIcons} from '@/theme';
import type {Template} from '@/types';
import {formatQuantity} from '@/utils/quantityText';

interface TemplateCardProps {
  template: Template;
  showCount: number;
  onEdit(): void;
}

export function TemplateCard({template, showCount, onEdit}: TemplateCardProps) {
  const {id: templateId, name, kind} = template;
  const {inspectCue} = useApp().stores.editor.getState();
  const navigation = useNavigation();
  const sequenceId = useSequenceId();
  const {getInsertPosition} = useEditorReader();
  const {openDialog} = useDialogs();
  const {applyEdit} = useEdits();
  const usageText = `Used in ${formatQuantity(showCount, 'show')}`;

  function insertCue(linkMode: 'linked' | 'snapshot'): void {
    const position = getInsertPosition();
    applyEdit(
      insertTemplate({sequenceId, templateId, linkMode, position}),
      ([cueId]) => {
        inspectCue(cueId);
        navigation.goBack();
      },
    );
  }

  function openInsertMenu(): void {
    openDialog({
      type: 'menu',
      title: `Insert “${name}”`,
      choices: [
        {
          label: 'Linked',
          detail: 'The cue changes whenever the template does.',
          icon: 'link',
          onSelect: () => insertCue('linked'),
        },
        {
          label: 'Snapshot',
          detail: 'The cue is a copy that stays as it is now.',
          icon: 'camera',
          onSelect: () => insertCue('snapshot'),
        },
      ],
    });
  }

  const deleteRequest = createDeleteRequest(
    name,
    `${usageText}. Its linked cues become snapshots, and keep working.`,
    () => applyEdit(deleteTemplate({templateId})),
  );

  return (
    <ListCard
      accessibleName={`Edit ${name}`}
      icon={cueKindIcons[kind]}
      iconTone={kind}
      title={name}
      detail={`${CUE_KIND_INFO[kind].label} · ${describePayload(
        template,
        null,
      )}`}
      footer={
        <AppText variant="detail" tone="soft">
          {usageText}
        </AppText>
      }
      onPress={onEdit}>
      <AppButton label="Insert" icon="plus" onPress={openInsertMenu} />
      <AppButton
        label={`Delete ${name}`}
        icon="trash-2"
        isIconOnly
        onPress={() => openDialog(deleteRequest)}
      />
    </ListCard>
  );
}
