import { setTimeout as sleep } from 'node:timers/promises';

/** A shorter request has kept nobody waiting. */
const LONG_MILLISECONDS = 20;

/**
 * The companies that have a request running. On PostgreSQL a sync is dozens of queries, and each
 * would wait for one more long request if a busy company could start them back to back.
 */
export class ActiveCompanies {
  readonly #running = new Set<{ companyId: string }>();

  /** Ends after the request has, once other companies' requests have too or three times as long has passed. */
  async runThenGiveWay(companyId: string, finished: Promise<void>): Promise<void> {
    const [request, started] = [{ companyId }, performance.now()];
    this.#running.add(request);
    await finished;
    this.#running.delete(request);
    const took = performance.now() - started;
    if (took < LONG_MILLISECONDS) return;
    while (this.#hasOthers(companyId) && performance.now() < started + 4 * took) await sleep(2);
  }

  #hasOthers(companyId: string): boolean {
    for (const request of this.#running) if (request.companyId !== companyId) return true;
    return false;
  }
}
