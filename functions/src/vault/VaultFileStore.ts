/** Identifies one stored file. The encryption authenticates every field. */
export interface FileDescriptor {
  ownerId: string;
  docId: string;
  /** Random for each upload attempt, so concurrent attempts never write the same chunk. */
  fileRef: string;
  sizeBytes: number;
}

export interface VaultFileStore {
  /** Settles only when no write is in flight. After a rejection, part of the file can remain. */
  writeFile: (file: FileDescriptor, bytes: Buffer) => Promise<void>;
  /** Returns exactly the written bytes, or throws `vaultFileDamaged`. */
  readFile: (file: FileDescriptor) => Promise<Buffer>;
  /** Also accepts a partly written or absent file. */
  deleteFile: (file: FileDescriptor) => Promise<void>;
}
