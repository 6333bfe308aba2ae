import { randomUUID } from 'node:crypto';
import { toTimestamp, type LoginReply, type Role } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { issueLinkToken } from '../accounts/links';
import { CHEAPEST_PASSWORD_COST } from '../accounts/passwords';
import { createApp, type AppOptions } from '../app';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { memoryMedia } from '../media/store';
import { callerFor, ok, type Caller } from './caller';
import { scratchDatabase } from './database';

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_START = Date.parse('2027-01-06T06:00:00.000Z');

export interface TestUser extends Caller, LoginReply {}

export interface TestServer {
  app: FastifyInstance;
  db: Database;
  anonymous: Caller;
  /** Stands still until a test moves it. */
  clock: { now: number };
  /** Moves the clock, and refreshes the sessions of the users made here so that they stay signed in. */
  advance: (milliseconds: number) => Promise<void>;
  /** A new company's admin. */
  signUp: (companyName?: string) => Promise<TestUser>;
  /** A signed-in colleague of `admin`. */
  addUser: (admin: TestUser, role?: Role, fullName?: string) => Promise<TestUser>;
}

/** The real app on an empty database, for the length of one test. Call it in the test or in `beforeEach`. */
export async function startServer(options: Partial<AppOptions> = {}): Promise<TestServer> {
  const scratch = await scratchDatabase();
  const db = await openDatabase(scratch.source);
  const clock = { now: TEST_START };
  const app = await createApp({
    database: db,
    media: memoryMedia(),
    now: () => clock.now,
    passwordCost: CHEAPEST_PASSWORD_COST,
    ...options,
  });
  onTestFinished(async () => {
    await app.close();
    await db.destroy();
    await scratch.drop();
  });

  const anonymous = callerFor(app, () => undefined);
  const users: TestUser[] = [];
  const signedIn = (login: LoginReply): TestUser => {
    const user: TestUser = { ...login, ...callerFor(app, () => user.accessToken) };
    users.push(user);
    return user;
  };
  let accounts = 0;
  const newEmail = (role: Role): string => `${role}${++accounts}@example.com`;

  return {
    app,
    db: app.context.db,
    anonymous,
    clock,
    async advance(milliseconds) {
      clock.now += milliseconds;
      for (const user of users) {
        const { status, body } = await anonymous.post('/auth/refresh', { refreshToken: user.refreshToken });
        if (status === 200) user.accessToken = body.accessToken;
      }
    },
    async signUp(companyName = 'Sample Plumbing') {
      const input = {
        companyName,
        fullName: 'Sample Admin',
        email: newEmail('admin'),
        password: TEST_PASSWORD,
      };
      return signedIn(await ok(anonymous.post('/auth/signup', input)));
    },
    async addUser({ company }, role = 'employee', fullName = 'Sample Technician') {
      const id = randomUUID();
      const user = { id, companyId: company.id, email: newEmail(role), fullName, role };
      await app.context.db
        .insertInto('users')
        .values({ ...user, active: 1, createdAt: toTimestamp(clock.now) })
        .execute();
      const token = await issueLinkToken({ ...app.context, now: clock.now }, id);
      return signedIn(await ok(anonymous.post('/auth/password', { token, password: TEST_PASSWORD })));
    },
  };
}
