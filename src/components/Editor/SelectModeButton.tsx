import {AppButton} from '@/components/AppButton';
import {useApp, useEditorStore} from '@/hooks/useApp';

export function SelectModeButton({isIconOnly}: {isIconOnly?: boolean}) {
  const editorStore = useApp().stores.editor;
  const isOn = useEditorStore(state => state.isMultiSelecting);
  return (
    <AppButton
      label="Select"
      icon="check-square"
      isIconOnly={isIconOnly}
      isOn={isOn}
      onPress={() =>
        editorStore.setState({isMultiSelecting: !isOn, isInspectorOpen: false})
      }
    />
  );
}
