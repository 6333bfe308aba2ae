import { merge, newTrial, PROTOCOL, templateFinder, toTimestamp, unpackOps } from '@jobcard/domain';
import { SAMPLE_IDS, sampleCard, sampleClient, sampleId, sampleTemplate } from '@jobcard/domain/samples';

// Gives the screens a job to work on and notes what arrives. It judges nothing: the real server does that, in e2e/.

export interface Arrival {
  url: string;
  zipped: boolean;
  json?: { ops };
  parts: Record<string, { content: string; type?: string }>;
}

export const STORES = [
  { id: sampleId(10), name: 'Main store' },
  { id: sampleId(11), name: 'Van' },
];
const PRODUCTS = [
  { id: sampleId(20), sku: 'BV-15', name: 'Ball valve', unit: 'each', unitPriceCents: 15_000, active: true },
  { id: sampleId(21), sku: 'CP-22', name: 'Copper pipe', unit: 'm', unitPriceCents: 9_000, active: true },
];
const USER = {
  id: SAMPLE_IDS.user,
  email: 'technician@example.com',
  fullName: 'Sample Technician',
  role: 'employee',
};

export const freshServer = () => ({
  reachable: true,
  company: {
    id: sampleId(5),
    name: 'Sample Plumbing',
    logoUrl: null,
    primaryColor: '#0a7f3f',
    secondaryColor: '#1f3759',
    ...newTrial(Date.now()),
  },
  card: sampleCard(),
  otherCards: [] as ReturnType<typeof sampleCard>[],
  client: sampleClient(),
  stores: STORES.slice(0, 1),
  arrivals: [] as Arrival[],
});
export const server = freshServer();

export const uploads = () =>
  server.arrivals.filter(({ url }) => url.endsWith('/photos')).map(({ parts }) => parts);

export function answer(arrival: Arrival): unknown {
  if (!server.reachable) throw new Error('Unable to resolve host');
  server.arrivals.push(arrival);
  const { url, json, parts } = arrival;
  const { company, stores } = server;
  const templates = [sampleTemplate()];
  if (url.includes('/auth/')) return { accessToken: 'access', refreshToken: 'refresh', user: USER, company };
  if (url.endsWith('/photos')) return { offset: 0, remoteKey: parts.id?.content };
  if (json) {
    const ops = unpackOps(json.ops);
    for (const op of ops) {
      const { card, client } = merge(server, op, {
        userId: USER.id,
        findTemplate: templateFinder(templates),
      });
      Object.assign(server, { card, client });
    }
    return { results: ops.map(({ id }) => ({ id, status: 'applied' })) };
  }
  const serverTime = toTimestamp(Date.now());
  return {
    ...{
      since: serverTime,
      serverTime,
      more: false,
      epoch: 'first',
      protocol: PROTOCOL,
      company,
      stores,
      templates,
      removedJobIds: [],
    },
    jobs: [server.card, ...server.otherCards],
    clients: [server.client],
    products: PRODUCTS,
    stockLevels: [{ storeId: STORES[0]?.id, productId: PRODUCTS[0]?.id, quantity: 6 }],
  };
}
