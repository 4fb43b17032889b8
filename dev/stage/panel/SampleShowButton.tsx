import {useState, useTransition} from 'react';
import type {AssembledApp} from '@/assemble';
import {getErrorMessage} from '@/utils/errors';
import {loadSampleShow} from '../../sample/loadSampleShow';
import type {StageClient} from '../page/stageClient';

interface SampleShowButtonProps {
  app: AssembledApp;
  stageClient: StageClient;
}

export function SampleShowButton({app, stageClient}: SampleShowButtonProps) {
  const [isLoading, startLoading] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleClick(): void {
    setErrorMessage(null);
    startLoading(() =>
      loadSampleShow(app, stageClient).catch(error =>
        setErrorMessage(getErrorMessage(error)),
      ),
    );
  }

  return (
    <>
      <button
        className="stage-button stage-primary"
        disabled={isLoading}
        onClick={handleClick}>
        {isLoading ? 'Making the music…' : 'Load sample show'}
      </button>
      {errorMessage && (
        <p className="stage-warning" role="alert">
          {errorMessage}
        </p>
      )}
    </>
  );
}
