import mapKeys from 'lodash/mapKeys';
import {Feather} from '@react-native-vector-icons/feather/static';
import {useStore} from 'zustand';
import {colors} from '@/theme';
import {StagePanel, type StagePanelProps} from './StagePanel';
import './stage.css';

const COLOR_VARIABLES = mapKeys(colors, (_color, name) => `--${name}`);

/** Collapsed, the stage is one static tab: it subscribes to nothing that a show changes. */
export function VirtualStage(props: StagePanelProps) {
  const isOpen = useStore(props.settings, settings => settings.isOpen);
  return (
    <aside className="stage" aria-label="Virtual stage" style={COLOR_VARIABLES}>
      {isOpen ? (
        <StagePanel {...props} />
      ) : (
        <button
          className="stage-tab"
          aria-label="Open virtual stage"
          title="Virtual stage and sample show"
          onClick={() => props.settings.setState({isOpen: true})}>
          <Feather name="chevron-left" size={12} color={colors.text} />
          <span>Virtual stage</span>
        </button>
      )}
    </aside>
  );
}
