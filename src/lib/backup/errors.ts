import type { FailureReason } from '@/lib/storage/runSchemas';

/** Fails one path. The run continues. */
export class FileError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** The abort reason of a pass that was told to stop. */
export class InterruptedError extends Error {
  constructor() {
    super('The backup pass was interrupted');
  }
}
