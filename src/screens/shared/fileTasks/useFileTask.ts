import { useEffect, useRef, useState } from 'react';
import {
  CancellationError,
  createCheckpoint,
  type Checkpoint,
} from '../../../services/files/checkpoint';
import { useStores } from '../../../stores/StoresContext';

type TaskOutcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

interface FileTask {
  /** From 0 to 1 while a task runs, and otherwise null. */
  progress: number | null;
  run<Result>(task: (checkpoint: Checkpoint) => Promise<Result>): Promise<TaskOutcome<Result>>;
  cancel(): void;
}

/** Runs one long task at a time, and cancels it when the component unmounts. */
export function useFileTask(): FileTask {
  const { clock } = useStores().services;
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancel: () => controllerRef.current?.abort(),
    run: async task => {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      try {
        const options = { signal: controller.signal, onProgress: setProgress };
        return { status: 'done', result: await task(createCheckpoint(clock, options)) };
      } catch (error) {
        return error instanceof CancellationError
          ? { status: 'cancelled' }
          : { status: 'failed', error };
      } finally {
        if (controllerRef.current === controller) {
          setProgress(null);
        }
      }
    },
  };
}
