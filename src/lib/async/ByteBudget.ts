/** A first-in, first-out semaphore counted in bytes. */
export class ByteBudget {
  private readonly queue: { byteCount: number; resolve: () => void }[] = [];

  constructor(private availableBytes: number) {}

  /** Runs `operation` once `byteCount` bytes are free. `byteCount` must not exceed the budget. */
  async reserve<T>(byteCount: number, operation: () => Promise<T>): Promise<T> {
    await new Promise<void>((resolve) => {
      this.queue.push({ byteCount, resolve });
      this.grantReservations();
    });
    try {
      return await operation();
    } finally {
      this.availableBytes += byteCount;
      this.grantReservations();
    }
  }

  private grantReservations(): void {
    for (let next = this.queue[0]; next; next = this.queue[0]) {
      if (next.byteCount > this.availableBytes) return;
      this.availableBytes -= next.byteCount;
      this.queue.shift();
      next.resolve();
    }
  }
}
