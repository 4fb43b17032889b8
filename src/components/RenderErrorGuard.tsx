import {Component, type ReactNode} from 'react';
import {getErrorMessage} from '@/utils/errors';
import {AppButton} from './AppButton';
import {EmptyPanel} from './EmptyPanel';

interface RenderErrorGuardProps {
  children: ReactNode;
}

interface RenderErrorGuardState {
  errorMessage: string | null;
}

/** Contains a render error, so that the transport bar outside it stays mounted. */
export class RenderErrorGuard extends Component<
  RenderErrorGuardProps,
  RenderErrorGuardState
> {
  state: RenderErrorGuardState = {errorMessage: null};

  static getDerivedStateFromError(error: unknown): RenderErrorGuardState {
    return {errorMessage: getErrorMessage(error)};
  }

  render() {
    if (this.state.errorMessage === null) {
      return this.props.children;
    }
    return (
      <EmptyPanel
        icon="alert-triangle"
        title="This screen stopped working"
        help={`Playback is not affected, and GO, Stop and Panic still work. (${this.state.errorMessage})`}>
        <AppButton
          label="Reload the screen"
          variant="primary"
          onPress={() => this.setState({errorMessage: null})}
        />
      </EmptyPanel>
    );
  }
}
