import type { FindTemplate, Naming } from '@jobcard/domain';
import { lruMemoize } from 'reselect';
import type { CatalogueView, JobView } from '../../../types/phone';
import type { PhotoPolicy } from '../files/photoPolicy';
import type { Cache } from '../storage/cache';
import { onHandFrom } from '../storage/cacheStock';
import type { Collection } from '../storage/collection';
import type { Outbox } from '../storage/outbox';
import type { Delivery } from './digest';
import { compareText, createListingSelector, type Listing } from './listing';
import { namingFrom, selectTemplateFinder } from './naming';

/** A selector over a collection's rows, which is worked out again only when they change. */
function selectFrom<Row, Result>(
  collection: Pick<Collection<Row>, 'values' | 'version'>,
  derive: (rows: Row[]) => Result,
): () => Result {
  const atVersion = lruMemoize((_version: number) => derive(collection.values()));
  return () => atVersion(collection.version);
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

const deliveryOf = (
  epoch: string | null,
  protocol: number,
  waitsForWifi: PhotoPolicy['holds'],
): Delivery => ({ epoch, protocol, waitsForWifi });

const catalogueOf = (
  loaded: boolean,
  templates: CatalogueView['templates'],
  stores: CatalogueView['stores'],
  products: CatalogueView['products'],
  onHand: CatalogueView['onHand'],
): CatalogueView => ({ loaded, templates, stores, products, onHand });

/** Derives what the screens show from the cache and the outbox. A part keeps its identity until it changes. */
export class Views {
  private readonly select;

  constructor(
    userId: string,
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly photoPolicy: PhotoPolicy,
  ) {
    this.select = {
      jobs: selectFrom(cache.jobs, (jobs) => new Map(jobs.map((job) => [job.card.id, job]))),
      clients: selectFrom(cache.clients, byId),
      templates: selectFrom(cache.templates, (templates) => templates),
      stores: selectFrom(cache.stores, (stores) => [...stores].sort((a, b) => compareText(a.name, b.name))),
      products: selectFrom(cache.products, byId),
      onHand: selectFrom(cache.stock, onHandFrom),
      catalogue: lruMemoize(catalogueOf),
      delivery: lruMemoize(deliveryOf),
      listing: createListingSelector(userId, outbox),
    };
  }

  get findTemplate(): FindTemplate {
    return selectTemplateFinder(this.select.templates());
  }

  get naming(): Naming {
    return namingFrom(this.catalogue());
  }

  job(jobId: string): JobView | undefined {
    return this.listing().jobs.find((job) => job.id === jobId);
  }

  listing(): Listing {
    const { select, cache } = this;
    const delivery = select.delivery(cache.cursor.epoch, cache.cursor.protocol, this.photoPolicy.holds);
    return select.listing(this.outbox.version, select.jobs(), select.clients(), this.findTemplate, delivery);
  }

  catalogue(): CatalogueView {
    const { select, cache } = this;
    return select.catalogue(
      cache.catalogueLoaded,
      select.templates(),
      select.stores(),
      select.products(),
      select.onHand(),
    );
  }
}
