/** Random access to a file, so that a reader never loads a large file whole. */
export interface ByteSource {
  readonly size: number;
  /** Resolves with fewer than `length` bytes when the range passes the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemoryByteSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
