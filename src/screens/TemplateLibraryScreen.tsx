import {FlashList} from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {BackButton} from '@/components/BackButton';
import {EmptyPanel} from '@/components/EmptyPanel';
import {CardGap} from '@/components/ListCard';
import {ScreenHeader} from '@/components/ScreenHeader';
import {TemplateCard} from '@/components/Templates/TemplateCard';
import {TemplateSheet} from '@/components/Templates/TemplateSheet';
import {useDocumentStore} from '@/hooks/useApp';
import type {Id} from '@/types';
import {formatQuantity} from '@/utils/quantityText';

export function TemplateLibraryScreen() {
  const templatesById = useDocumentStore(state => state.workspace.templates);
  const showCountById = useDocumentStore(
    useShallow(state =>
      countBy(state.listShowReferences().flatMap(show => show.templateIds)),
    ),
  );
  const [editedId, setEditedId] = useState<Id | null>(null);
  const editedTemplate = editedId === null ? null : templatesById[editedId];
  const templates = sortBy(Object.values(templatesById), ({name}) =>
    name.toLowerCase(),
  );

  return (
    <>
      <ScreenHeader
        title="Templates"
        subtitle={`${formatQuantity(
          templates.length,
          'template',
        )} · shared by every show`}
        leadingButton={<BackButton />}
      />
      {templates.length === 0 ? (
        <EmptyPanel
          icon="copy"
          title="No templates yet"
          help="Tap a cue in the editor, then Save as template, to use it in any show."
        />
      ) : (
        <FlashList
          data={templates}
          keyExtractor={template => template.id}
          maintainVisibleContentPosition={{disabled: true}}
          ItemSeparatorComponent={CardGap}
          renderItem={({item}) => (
            <TemplateCard
              template={item}
              showCount={showCountById[item.id] ?? 0}
              onEdit={() => setEditedId(item.id)}
            />
          )}
        />
      )}
      {editedTemplate && (
        <TemplateSheet
          template={editedTemplate}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
