import {useApp} from './useApp';
import {useDialogs} from './useDialogs';

/** Returns a function that closes the show, after a confirmation if that would end anything. */
export function useLeaveShow(): () => void {
  const {stores} = useApp();
  const {openDialog} = useDialogs();
  return () => {
    const {closeShow} = stores.document.getState();
    const warnings = [
      stores.playback.getState().transport.isOutputLive &&
        'Output is live. Closing stops every cue, and stops sending to the lights.',
      stores.recorder.getState().phase === 'recording' &&
        'The curve that you are recording will be lost.',
    ].filter(Boolean);
    if (warnings.length === 0) {
      closeShow();
      return;
    }
    openDialog({
      type: 'confirm',
      title: 'Close the show?',
      message: warnings.join(' '),
      choices: [
        {label: 'Close show', isDestructive: true, onSelect: closeShow},
      ],
    });
  };
}
