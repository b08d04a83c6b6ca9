import { raceWithSignal } from '@/lib/async/raceWithSignal';
import { getErrorMessage } from '@/lib/getErrorMessage';
import type { FileInfo } from '@/lib/services/FileSystem';
import { MIB } from '@/lib/units';

import { FileError } from './errors';
import { CHUNK_BYTES, MAX_MULTIPART_BYTES } from './limits';
import type { PassContext } from './PassContext';

/** MD5 runs on the JavaScript thread, so it takes a chunk in pieces. */
const HASH_PIECE_BYTES = MIB;

export interface Digest {
  md5: string;
  size: number;
  /** The hashed bytes of a file that fits a multipart upload, else null. */
  content: Uint8Array | null;
}

/** One version of a file. Every read rejects with a `FileError` once the file differs from `info`. */
export class LocalFile {
  private constructor(
    private readonly context: PassContext,
    private readonly uri: string,
    readonly info: FileInfo,
  ) {}

  /** Reads the metadata afresh, because the scan can be hours old. */
  static async open(context: PassContext, uri: string): Promise<LocalFile> {
    return new LocalFile(context, uri, await getFileInfo(context, uri));
  }

  /** False when the provider omits the size or the modified time, so a change can go unnoticed. */
  get hasCompleteInfo(): boolean {
    return this.info.size !== null && this.info.modifiedAt !== null;
  }

  async computeDigest(): Promise<Digest> {
    const { control, services, slicer } = this.context;
    const hash = services.hasher.createMd5();
    let size = 0;
    let chunk: Uint8Array;
    do {
      chunk = await this.read(size, Math.min(CHUNK_BYTES, (this.info.size ?? Infinity) - size));
      for (let offset = 0; offset < chunk.length; offset += HASH_PIECE_BYTES) {
        if (slicer.isYieldDue()) await slicer.yieldToEventLoop();
        control.stopSignal.throwIfAborted();
        hash.update(chunk.subarray(offset, offset + HASH_PIECE_BYTES));
      }
      size += chunk.length;
    } while (chunk.length === CHUNK_BYTES && size !== this.info.size);
    return { md5: hash.digest('hex'), size, content: size <= MAX_MULTIPART_BYTES ? chunk : null };
  }

  /** Hashes a file with incomplete metadata again, which is the only way to detect its changes. */
  async assertDigestUnchanged(md5: string): Promise<void> {
    if (this.hasCompleteInfo || (await this.computeDigest()).md5 === md5) return;
    throw new FileError('changed', 'Content changed during the upload');
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    const { control, services } = this.context;
    control.stopSignal.throwIfAborted();
    // One byte more exposes a provider that understates the size, which would truncate the copy.
    const requestedLength = offset + length === this.info.size ? length + 1 : length;
    let bytes: Uint8Array;
    try {
      bytes = await raceWithSignal(
        services.fileSystem.readBytes(this.uri, offset, requestedLength),
        control.stopSignal,
      );
    } catch (error) {
      await this.assertInfoUnchanged();
      throw new FileError('unreadable', getErrorMessage(error));
    }
    // A file that shrinks during a read is zero-padded, so the length alone proves nothing.
    await this.assertInfoUnchanged();
    if (this.info.size !== null && bytes.length !== length) {
      throw new FileError(
        'changed',
        `Read ${bytes.length} bytes at offset ${offset}; expected ${length}`,
      );
    }
    return bytes;
  }

  private async assertInfoUnchanged(): Promise<void> {
    const { size, modifiedAt } = await getFileInfo(this.context, this.uri);
    if (size === this.info.size && modifiedAt === this.info.modifiedAt) return;
    throw new FileError('changed', 'Size or modified time changed during the upload');
  }
}

async function getFileInfo({ control, services }: PassContext, uri: string): Promise<FileInfo> {
  let info: FileInfo | null;
  try {
    info = await raceWithSignal(services.fileSystem.getInfo(uri), control.stopSignal);
  } catch (error) {
    control.stopSignal.throwIfAborted();
    throw new FileError('unreadable', getErrorMessage(error));
  }
  if (!info) throw new FileError('vanished', 'File no longer exists');
  return info;
}
