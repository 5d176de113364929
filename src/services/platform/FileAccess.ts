export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads up to `length` bytes from `position`; fewer at the end of the file. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Writes the content through `append`, so that a large file is never whole in memory. */
  write(append: (chunk: string | Uint8Array) => Promise<void>): Promise<void>;
}

/** `unknown`: the share sheet has closed, and the system does not say whether anything was shared. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

/** The system's document picker and share sheet. */
export interface FileAccess {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
  shareFile(file: OutgoingFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}
