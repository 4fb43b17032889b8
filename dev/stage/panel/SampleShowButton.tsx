import {useState, useTransition} from 'react';
import {getErrorMessage} from '@/utils/errors';

export function SampleShowButton({onLoad}: {onLoad(): Promise<void>}) {
  const [isLoading, startLoading] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleClick(): void {
    setErrorMessage(null);
    startLoading(() =>
      onLoad().catch(error => setErrorMessage(getErrorMessage(error))),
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
