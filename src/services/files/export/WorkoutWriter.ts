import type { WorkoutDetail } from '../../../domain/workout';
import type { Checkpoint } from '../checkpoint';

export type AppendChunk = (chunk: string | Uint8Array) => Promise<void>;

export type WorkoutWriter = (
  detail: WorkoutDetail,
  append: AppendChunk,
  checkpoint: Checkpoint,
) => Promise<void>;

/** The number of samples that a writer converts between checkpoints. */
export const SAMPLE_SLICE_LENGTH = 1000;

const BUFFER_CHARACTERS = 256 * 1024;

interface TextBuffer {
  write(text: string): Promise<void>;
  flush(): Promise<void>;
}

/** Joins small texts, because each `append` opens the file anew on the phone. */
export function createTextBuffer(append: AppendChunk): TextBuffer {
  let buffered = '';

  async function flush(): Promise<void> {
    const text = buffered;
    buffered = '';
    if (text !== '') {
      await append(text);
    }
  }

  return {
    write: async text => {
      buffered += text;
      if (buffered.length >= BUFFER_CHARACTERS) {
        await flush();
      }
    },
    flush,
  };
}
