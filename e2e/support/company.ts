import { randomUUID } from 'node:crypto';
import type {
  Client,
  ClientInput,
  Company,
  FormTemplate,
  InviteInput,
  InviteReply,
  JobDetail,
  JobInput,
  LoginReply,
  Page,
  Product,
  ProductInput,
  SignUpInput,
  StockLevel,
  Store,
  TemplateInput,
  User,
} from '@jobcard/domain';
import { sampleTemplate } from '@jobcard/domain/samples';
import { apiAt, type Api } from './api';

export const SAMPLE_PASSWORD = 'sample-password';

/** A user who is signed in. */
export interface Person extends User {
  password: string;
  accessToken: string;
  refreshToken: string;
  api: Api;
}

export interface Stocked {
  stock?: number;
  lowThreshold?: number;
}

/** A company made through the API. Each `add` fills in whatever it is not given. */
export interface SampleCompany {
  company: Company;
  admin: Person;
  technician: Person;
  /** The store that sign-up made. */
  store: Store;
  addUser(fields?: Partial<InviteInput>): Promise<Person>;
  addClient(fields?: Partial<ClientInput>): Promise<Client>;
  addProduct(fields?: Partial<ProductInput> & Stocked): Promise<Product>;
  addTemplate(fields?: Partial<TemplateInput>): Promise<FormTemplate>;
  /** For the technician, now, and at a new client, unless it is told otherwise. */
  addJob(fields?: Partial<JobInput>): Promise<JobDetail>;
  job(id: string): Promise<JobDetail>;
  stockOf(productId: string): Promise<number>;
}

const unique = (): string => randomUUID().slice(0, 8);

function personFrom(url: string, { user, accessToken, refreshToken }: LoginReply, password: string): Person {
  return { ...user, password, accessToken, refreshToken, api: apiAt(url, accessToken) };
}

export async function signIn(url: string, email: string, password = SAMPLE_PASSWORD): Promise<Person> {
  return personFrom(url, await apiAt(url).post<LoginReply>('/auth/login', { email, password }), password);
}

async function invite(admin: Person, fields: Partial<InviteInput> = {}): Promise<Person> {
  const { url } = admin.api;
  const { inviteToken } = await admin.api.post<InviteReply>('/users', {
    email: `user-${unique()}@example.com`,
    fullName: 'Sample Technician',
    role: 'employee',
    ...fields,
  });
  const choice = { token: inviteToken, password: SAMPLE_PASSWORD };
  return personFrom(url, await apiAt(url).post<LoginReply>('/auth/password', choice), SAMPLE_PASSWORD);
}

async function stockProduct(
  api: Api,
  storeId: string,
  fields: Partial<ProductInput> & Stocked,
): Promise<Product> {
  const { stock, lowThreshold, ...given } = fields;
  const defaults = { sku: `SKU-${unique()}`, name: 'Ball valve', unit: 'each', unitPriceCents: 15_000 };
  const product = await api.post<Product>('/products', { ...defaults, ...given });
  const place = { storeId, productId: product.id };
  if (stock) await api.post('/stock/adjustments', { ...place, delta: stock });
  if (lowThreshold !== undefined) await api.put('/stock/threshold', { ...place, lowThreshold });
  return product;
}

export interface CompanyOptions extends Partial<SignUpInput> {
  technician?: Partial<InviteInput>;
}

/** Signs up a company with an admin and a technician, at R450 an hour, with no clients, products or jobs. */
export async function setUpCompany(url: string, options: CompanyOptions = {}): Promise<SampleCompany> {
  const { technician: invited, ...given } = options;
  const signUp = {
    companyName: 'Sample Plumbing',
    fullName: 'Sample Admin',
    email: `admin-${unique()}@example.com`,
    password: SAMPLE_PASSWORD,
    ...given,
  };
  const admin = personFrom(url, await apiAt(url).post<LoginReply>('/auth/signup', signUp), signUp.password);
  const { api } = admin;
  const company = await api.patch<Company>('/company', { hourlyRateCents: 45_000 });
  const technician = await invite(admin, invited);
  const [store] = (await api.get<Page<Store>>('/stores')).items;
  if (!store) throw new Error('Sign-up made no store.');

  const addClient: SampleCompany['addClient'] = (fields) =>
    api.post('/clients', { name: 'Sample Client', address: '1 Sample Street, Cape Town', ...fields });

  return {
    company,
    admin,
    technician,
    store,
    addClient,
    addUser: (fields) => invite(admin, fields),
    addProduct: (fields = {}) => stockProduct(api, store.id, fields),
    addTemplate: (fields) =>
      api.post('/templates', { name: 'Geyser check', fields: sampleTemplate().fields, ...fields }),
    addJob: async (fields = {}) =>
      api.post('/jobs', {
        assigneeId: technician.id,
        description: 'Replace the geyser valve',
        scheduledAt: new Date().toISOString(),
        ...fields,
        clientId: fields.clientId ?? (await addClient()).id,
      }),
    job: (id) => api.get(`/jobs/${id}`),
    async stockOf(productId) {
      const { items } = await api.get<Page<StockLevel>>(`/stock?productId=${productId}`);
      return items.find((level) => level.storeId === store.id)?.quantity ?? 0;
    },
  };
}
