/** Write-once storage. Keys are paths of letters, digits, dots and hyphens. */
export type FileStore = {
  /** Durable when it resolves. A key that already exists keeps its bytes. */
  put: (key: string, content: Uint8Array | AsyncIterable<Uint8Array>) => Promise<void>;
  /** Null when there is no such file. */
  open: (key: string) => Promise<AsyncIterable<Uint8Array> | null>;
  /** Every key below a folder, whose name ends in a slash. */
  list: (folder: string) => AsyncIterable<string>;
  /** Removing what is not there is no error. */
  remove: (key: string) => Promise<void>;
};

/** For work on every file, which otherwise spends its time waiting for the store. */
export const FILES_AT_ONCE = 16;
