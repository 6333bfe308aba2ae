import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { build } from '../../scripts/build/index';
import { DIST } from '../../scripts/paths';
import { servePages } from '../../server/src/pages';
import { startStandIn, type StandIn, type StandInOptions } from '../standIn';
import { launchChromium } from './chromium';

export interface ProductOptions extends StandInOptions {
  /** The pages that the tests open, which are built first if they have changed. Both by default. */
  pages?: ('office' | 'app')[];
}

/** The stand-in server with the built pages, and a browser to open them in. */
export interface RunningProduct extends StandIn {
  browser: Browser;
}

export async function startProduct({
  pages = ['office', 'app'],
  ...options
}: ProductOptions = {}): Promise<RunningProduct> {
  await build(pages);
  const browser = await launchChromium();
  const standIn = await startStandIn({ ...options, beforeListen: (app) => servePages(app, DIST) });
  return {
    ...standIn,
    browser,
    async close() {
      await browser.close();
      await standIn.close();
    },
  };
}

/** One product for a test file, ready once its tests run. Each test ends with no faults and no open pages. */
export function useProduct(options?: ProductOptions): RunningProduct {
  const product: Partial<RunningProduct> = {};
  beforeAll(async () => void Object.assign(product, await startProduct(options)));
  afterEach(async () => {
    product.faults?.lift();
    for (const context of product.browser?.contexts() ?? []) await context.close();
  });
  afterAll(() => product.close?.());
  return product as RunningProduct;
}
