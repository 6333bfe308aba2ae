import PQueue from 'p-queue';

/** A queue for each key, such as a company's id. An idle key takes no memory. */
export class KeyedQueue {
  readonly #queues = new Map<string, PQueue>();

  constructor(private readonly concurrency: number) {}

  waiting(key: string): number {
    return this.#queues.get(key)?.size ?? 0;
  }

  add<T>(key: string, task: () => Promise<T>): Promise<T> {
    let queue = this.#queues.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: this.concurrency }).once('idle', () => this.#queues.delete(key));
      this.#queues.set(key, queue);
    }
    return queue.add(task);
  }

  /** Resolves once there is a place, which is then held until `held` ends. */
  acquire(key: string, held: () => Promise<void>): Promise<void> {
    return new Promise((acquired) => {
      void this.add(key, () => {
        acquired();
        return held();
      });
    });
  }
}
