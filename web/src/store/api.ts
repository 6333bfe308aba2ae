import { createApi, type FetchArgs } from '@reduxjs/toolkit/query/react';
import { SECOND, type Page } from '@jobcard/domain';
import { authorisedQuery } from './authorisedQuery';
import type { RequestError } from './requestError';

/** Each subject adds its own endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: authorisedQuery(window.location.origin),
  tagTypes: ['Me', 'Billing', 'User', 'Client', 'Product', 'Store', 'Alert', 'Template', 'Job', 'Export'],
  // Phones and other managers change the data too, so a cached copy only stands in while a new one loads.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Query options for data that phones change. */
export const LIVE = { pollingInterval: 10 * SECOND, skipPollingIfUnfocused: true } as const;

export interface PageArgs {
  after?: string;
  limit?: number;
}

export type WithId<Fields> = Partial<Fields> & { id: string };

type Send = (request: FetchArgs) => ReturnType<ReturnType<typeof authorisedQuery>>;

/** Every page of a list that is short enough to choose from whole. */
export async function allPages<Item>(
  url: string,
  send: Send,
): Promise<{ data: Item[] } | { error: RequestError }> {
  const items: Item[] = [];
  let after: string | undefined;
  do {
    const { data, error } = await send({ url, params: { after, limit: 200 } });
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    after = page.next;
  } while (after);
  return { data: items };
}
