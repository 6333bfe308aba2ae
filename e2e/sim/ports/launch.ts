/** One run of the app, from its start until it is killed. */
export class Launch {
  alive = true;
  readonly killed: Promise<void>;
  #announce = (): void => undefined;

  /** `pause` gives the time that a call to storage or files takes, if any. */
  constructor(private readonly pause: () => Promise<void> | undefined = () => undefined) {
    this.killed = new Promise((resolve) => (this.#announce = resolve));
  }

  kill(): void {
    this.alive = false;
    this.#announce();
  }

  /** A call to the platform. Once the app is dead it does nothing, and its caller never hears back. */
  async call<T>(work: () => T): Promise<T> {
    const paused = this.pause();
    if (paused) await paused;
    return this.outcomeOf(async () => work());
  }

  async outcomeOf<T>(work: () => Promise<T>): Promise<T> {
    const never = (): Promise<never> => new Promise(() => undefined);
    if (!this.alive) return never();
    return work().finally(() => (this.alive ? undefined : never()));
  }
}
