import { type FormField, type InviteReply, type LoginReply, type User } from '@jobcard/domain';
import { Caller, PASSWORD } from './caller';
import { createRandom, VirtualClock } from './ports';
import { SimServer, type Snapshot } from './server';

export const OPENING_THOUSANDTHS = 50_000;

const LARGE_CATALOGUE = 200;

export const FIRST_FIELDS: FormField[] = [
  { key: 'serial', label: 'Serial number', type: 'text', required: true },
  { key: 'pressure', label: 'Pressure in kPa', type: 'number', required: false },
];

/** A sample company with its people and catalogue, and no jobs. Every run starts from it. */
export interface Stage {
  server: SimServer;
  /** With the large catalogue, a full pull takes more than one page. */
  snapshots: { small: Snapshot; large: Snapshot };
  admin: LoginReply;
  technicians: [LoginReply, ...LoginReply[]];
  clientIds: [string, ...string[]];
  productIds: [string, ...string[]];
  /** The first has the opening stock of every product. */
  storeIds: [string, ...string[]];
  templateId: string;
  /** Another installation, where the same e-mail addresses and passwords sign in. */
  elsewhere: { server: SimServer; snapshot: Snapshot };
}

async function inTurn<T>(count: number, make: (number: number) => Promise<T>): Promise<[T, ...T[]]> {
  const made: [T, ...T[]] = [await make(1)];
  while (made.length < count) made.push(await make(made.length + 1));
  return made;
}

export const shortName = ({ email }: User): string => email.split('@')[0] ?? email;

/** A new server, with a company and its people. */
async function install(
  seed: number,
): Promise<Pick<Stage, 'server' | 'admin' | 'technicians'> & { office: Caller }> {
  const server = await SimServer.start({ now: new VirtualClock().now, newId: createRandom(seed).uuid });
  const email = 'admin@example.com';
  const admin = await new Caller(server, email).must<LoginReply>('POST', '/auth/signup', {
    companyName: 'Sample Plumbing',
    fullName: 'Sample Admin',
    email,
    password: PASSWORD,
  });
  const office = new Caller(server, email, admin.accessToken);
  const technicians = await inTurn(3, async (number) => {
    const user = {
      email: `tech${number}@example.com`,
      fullName: `Sample Technician ${number}`,
      role: 'employee',
    };
    const { inviteToken: token } = await office.must<InviteReply>('POST', '/users', user);
    return office.must<LoginReply>('POST', '/auth/password', { token, password: PASSWORD });
  });
  return { server, admin, technicians, office };
}

export async function setStage(): Promise<Stage> {
  const { server, admin, technicians, office } = await install(-1);
  const other = await install(-2);
  const create = async (url: string, body: object): Promise<string> =>
    (await office.must<{ id: string }>('POST', url, body)).id;

  await office.must('PATCH', '/company', { hourlyRateCents: 45_000 });
  const clientIds = await inTurn(3, (number) =>
    create('/clients', { name: `Sample Client ${number}`, address: `${number} Sample Street` }),
  );
  const storeIds = await inTurn(2, (number) => create('/stores', { name: `Van ${number}` }));
  const productIds = await inTurn(3, async (number) => {
    const product = {
      sku: `P${number}`,
      name: `Valve ${number}`,
      unit: 'each',
      unitPriceCents: 1_000 * number,
    };
    const productId = await create('/products', product);
    await create('/stock/adjustments', {
      storeId: storeIds[0],
      productId,
      delta: OPENING_THOUSANDTHS / 1_000,
    });
    return productId;
  });
  const templateId = await create('/templates', { name: 'Geyser check', fields: FIRST_FIELDS });
  const small = server.snapshot();
  await inTurn(LARGE_CATALOGUE, (number) =>
    create('/products', { sku: `S${number}`, name: `Spare ${number}`, unit: 'each', unitPriceCents: 100 }),
  );
  return {
    server,
    snapshots: { small, large: server.snapshot() },
    admin,
    technicians,
    clientIds,
    productIds,
    storeIds,
    templateId,
    elsewhere: { server: other.server, snapshot: other.server.snapshot() },
  };
}
