import { HOUR, newTrial, PALETTE, toTimestamp, type LoginReply, type SignUpInput } from '@jobcard/domain';
import { userOf } from '../db/schema/accounts';
import { productRow } from '../db/schema/catalogue';
import type { Database } from '../db/tables';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { countAttempt } from './attempts';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

const STANDARD_VAT_RATE = 0.15;

/** A company on trial, with one store and the Labour product. */
async function createCompany(db: Database, name: string, now: number, newId: () => string): Promise<string> {
  const stamp = { companyId: newId(), changedAt: Math.floor(now) };
  const labour = { id: newId(), sku: 'LABOUR', name: 'Labour', unit: 'h', unitPriceCents: 0, active: true };
  await db
    .insertInto('companies')
    .values({
      id: stamp.companyId,
      name,
      primaryColor: PALETTE.brand.toUpperCase(),
      secondaryColor: PALETTE.brandSecondary.toUpperCase(),
      vatRate: STANDARD_VAT_RATE,
      labourProductId: labour.id,
      ...newTrial(now),
      createdAt: toTimestamp(now),
      changeClock: stamp.changedAt,
      lastJobNumber: 0,
    })
    .execute();
  await db
    .insertInto('products')
    .values({ ...productRow(stamp, labour), labour: 1 })
    .execute();
  await db
    .insertInto('stores')
    .values({ ...stamp, id: newId(), name: 'Main store' })
    .execute();
  return stamp.companyId;
}

export async function signUp(context: Context, input: SignUpInput, address: string): Promise<LoginReply> {
  const limits = [{ subject: `sign-up from ${address}`, most: context.signUpsPerHour, period: HOUR }];
  await countAttempt(context, limits);
  const passwordHash = await hashPassword(input.password, context.passwordCost);
  return context.db.transaction().execute(async (db) => {
    const companyId = await createCompany(db, input.companyName, context.now(), context.newId);
    const admin = await db
      .insertInto('users')
      .values({
        companyId,
        id: context.newId(),
        email: input.email,
        fullName: input.fullName,
        role: 'admin',
        active: 1,
        passwordHash,
        createdAt: toTimestamp(context.now()),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!admin) throw errors.emailTaken();
    return startSession({ ...context, db }, userOf(admin));
  });
}
