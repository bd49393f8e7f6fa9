/** Work that has begun, which a stop waits for. */
export class InFlight {
  private readonly all = new Set<Promise<unknown>>();

  get size(): number {
    return this.all.size;
  }

  track<Result>(work: Promise<Result>): Promise<Result> {
    const tracked = work.finally(() => this.all.delete(tracked));
    this.all.add(tracked);
    return tracked;
  }

  async idle(): Promise<void> {
    while (this.all.size > 0) {
      await Promise.allSettled(this.all);
    }
  }
}
