import { useTransition, type ReactElement } from 'react';
import type { PreviewApi } from '../PreviewApi';

const SAMPLE_WORKOUT_COUNT = 160;

interface HistoryControlsProps {
  preview: PreviewApi;
  onChanged(): void;
}

export function HistoryControls({ preview, onChanged }: HistoryControlsProps): ReactElement {
  const [isPending, startTransition] = useTransition();

  function applyChange(change: () => Promise<void>): void {
    startTransition(async () => {
      await change();
      onChanged();
    });
  }

  return (
    <fieldset disabled={isPending}>
      <legend>History</legend>
      <button onClick={() => applyChange(() => preview.loadSampleHistory(SAMPLE_WORKOUT_COUNT))}>
        Load a sample history
      </button>
      <button onClick={() => applyChange(preview.clearHistory)}>Clear the history</button>
    </fieldset>
  );
}
