import {useApp} from './useApp';
import {useDialogs} from './useDialogs';

/** Returns a function that closes the show, after a confirmation if output is live. */
export function useLeaveShow(): () => void {
  const {stores} = useApp();
  const {openDialog} = useDialogs();
  return () => {
    const {closeShow} = stores.document.getState();
    if (!stores.playback.getState().transport.isOutputLive) {
      closeShow();
      return;
    }
    openDialog({
      type: 'confirm',
      title: 'Close the show?',
      message:
        'Output is live. Closing stops every cue, and stops sending to the lights.',
      choices: [
        {label: 'Close show', isDestructive: true, onSelect: closeShow},
      ],
    });
  };
}
