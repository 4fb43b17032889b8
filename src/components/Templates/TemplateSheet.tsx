import {StyleSheet, View} from 'react-native';
import {TitledSheet} from '@/components/AppSheet';
import {TextField, TimeField} from '@/components/Fields/TextField';
import {FormScrollView} from '@/components/FormScrollView';
import {PayloadFields} from '@/components/Inspector/PayloadFields';
import {updateTemplate} from '@/document/edits';
import {getTemplateCurve} from '@/document/templates';
import {useApp} from '@/hooks/useApp';
import type {UpdatePayload} from '@/hooks/useCueEdits';
import {useEdits} from '@/hooks/useEdits';
import {layoutStyles, spacing} from '@/theme';
import type {CueKind, Template} from '@/types';

interface TemplateSheetProps {
  template: Template;
  onClose(): void;
}

type TemplateFields = Parameters<typeof updateTemplate>[0]['fields'];

export function TemplateSheet({template, onClose}: TemplateSheetProps) {
  const documentStore = useApp().stores.document;
  const {tryEdit} = useEdits();
  const updateFields = (fields: TemplateFields) =>
    tryEdit(updateTemplate({templateId: template.id, fields}));
  const updatePayload: UpdatePayload<CueKind> = (getChanges, durationMs) => {
    const latest =
      documentStore.getState().workspace.templates[template.id] ?? template;
    return updateFields({payload: getChanges(latest.payload), durationMs});
  };

  return (
    <TitledSheet label="Edit template" height="86%" onClose={onClose}>
      <FormScrollView contentStyle={styles.fields}>
        <View style={layoutStyles.fieldRow}>
          <TextField
            label="Name"
            autoCapitalize="sentences"
            value={template.name}
            style={layoutStyles.fill}
            onCommit={name => updateFields({name})}
          />
          <TimeField
            label="Duration"
            valueMs={template.durationMs}
            style={styles.duration}
            onCommit={durationMs => updateFields({durationMs})}
          />
        </View>
        <PayloadFields
          kind={template.kind}
          payload={template.payload}
          durationMs={template.durationMs}
          curve={getTemplateCurve(template)}
          cueId={null}
          updatePayload={updatePayload}
        />
      </FormScrollView>
    </TitledSheet>
  );
}

const styles = StyleSheet.create({
  fields: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingBottom: spacing.lg,
  },
  duration: {width: 128},
});
