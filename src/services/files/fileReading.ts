import type { PickedFile } from '../platform/FileAccess';
import type { Checkpoint } from './checkpoint';
import { FileError } from './FileError';

const HEAD_BYTES = 512;
/** Each read is a round trip to the platform, so one read supplies many chunks. */
const BLOCK_BYTES = 512 * 1024;
const CHUNK_BYTES = 16 * 1024;

export async function readBytes(
  file: PickedFile,
  position: number,
  length: number,
): Promise<Uint8Array> {
  try {
    return await file.readBytes(position, length);
  } catch (error) {
    throw new FileError('unreadable', `Reading at byte ${position} failed: ${String(error)}`);
  }
}

/** Reads enough of the file to tell its format. */
export async function readHead(file: PickedFile): Promise<{ bytes: Uint8Array; text: string }> {
  const bytes = await readBytes(file, 0, HEAD_BYTES);
  return { bytes, text: new TextDecoder().decode(bytes).trimStart() };
}

/** Calls `visit` with consecutive parts of the file's UTF-8 text, without its byte order mark. */
export async function forEachTextChunk(
  file: PickedFile,
  checkpoint: Checkpoint,
  visit: (text: string) => void | Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let block: Uint8Array = new Uint8Array(0);
  for (let position = 0; position < file.sizeBytes; position += CHUNK_BYTES) {
    const blockOffset = position % BLOCK_BYTES;
    if (blockOffset === 0) {
      block = await readBytes(file, position, BLOCK_BYTES);
    }
    await checkpoint(position / file.sizeBytes);
    const bytes = block.subarray(blockOffset, blockOffset + CHUNK_BYTES);
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: position + CHUNK_BYTES < file.sizeBytes });
    } catch {
      throw new FileError('notUtf8', 'The file is not UTF-8 text');
    }
    await visit(text);
  }
}
