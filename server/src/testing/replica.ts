import type { PullReply } from '@jobcard/domain';
import type { Caller } from './caller';
import { pullPage } from './field';

type Lists = Pick<PullReply, 'jobs' | 'clients' | 'products' | 'stores' | 'stockLevels' | 'templates'>;
type Contents = { [List in keyof Lists]: Record<string, Lists[List][number]> };

/** The least that a phone does with pulls: keep each row's latest copy, and drop what is removed. */
export class Replica {
  private since: string | undefined;
  private readonly rows: Contents = {
    jobs: {},
    clients: {},
    products: {},
    stores: {},
    stockLevels: {},
    templates: {},
  };

  constructor(private readonly user: Caller) {}

  async pullOnePage(): Promise<PullReply> {
    const page = await pullPage(this.user, this.since);
    const { rows } = this;
    for (const id of page.removedJobIds) Reflect.deleteProperty(rows.jobs, id);
    for (const list of ['jobs', 'clients', 'products', 'stores'] as const) {
      for (const row of page[list]) rows[list][row.id] = row;
    }
    for (const level of page.stockLevels) rows.stockLevels[`${level.storeId}/${level.productId}`] = level;
    for (const template of page.templates) rows.templates[`${template.id}/${template.version}`] = template;
    this.since = page.since;
    return page;
  }

  async pull(): Promise<PullReply[]> {
    const pages = [await this.pullOnePage()];
    while (pages.at(-1)?.more) pages.push(await this.pullOnePage());
    return pages;
  }

  /** Pulls, and gives what the phone then shows. A client whose jobs have all gone is no longer shown. */
  async catchUp(): Promise<Contents> {
    await this.pull();
    const shown = new Set(Object.values(this.rows.jobs).map((job) => job.clientId));
    const clients = Object.entries(this.rows.clients).filter(([id]) => shown.has(id));
    return { ...this.rows, clients: Object.fromEntries(clients) };
  }
}
