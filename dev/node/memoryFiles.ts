import type { OutgoingFile, PickedFile } from '../../src/services/platform/FileAccess';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = Buffer.from(content);
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (position, length) => bytes.subarray(position, position + length),
  };
}

export async function collectFileContent(file: OutgoingFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await file.write(async chunk => {
    chunks.push(Buffer.from(chunk));
  });
  return Buffer.concat(chunks);
}
