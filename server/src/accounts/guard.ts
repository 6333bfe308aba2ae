import type { Role, User } from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { errors } from '../http/errors';
import { isReading, queueRequests } from '../http/queues';
import { loadCompany } from './company';
import { holderOf, type Session } from './sessions';

export type Access = 'public' | 'signed-in' | 'manager' | 'admin';

export interface ApiRoute {
  method: string;
  url: string;
  access: Access;
  worksWhenExpired: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Lets a write through once the subscription has expired. Reading always works. */
    worksWhenExpired?: boolean;
  }
  interface FastifyRequest {
    /** Who is calling. Not set on a public route. */
    user: User;
    session: Session;
  }
  interface FastifyInstance {
    apiRoutes: ApiRoute[];
  }
}

const OFFICE_ROLES: Partial<Record<Access, { roles: Role[]; who: string }>> = {
  manager: { roles: ['manager', 'admin'], who: 'a manager or an admin' },
  admin: { roles: ['admin'], who: 'an admin' },
};

/** For a route on which only some edits still work once the subscription has expired. */
export async function refuseIfExpired({ server, user }: FastifyRequest): Promise<void> {
  const company = await loadCompany(server.context.db, user.companyId, server.context.now());
  if (company.subscriptionStatus === 'expired') throw errors.expired();
}

async function admit(request: FastifyRequest): Promise<void> {
  const { access = 'admin', worksWhenExpired } = request.routeOptions.config;
  if (access === 'public') return;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw errors.signedOut();
  Object.assign(request, await holderOf(request.server.context, 'accessTokens', token));
  const office = OFFICE_ROLES[access];
  if (office && !office.roles.includes(request.user.role)) throw errors.wrongRole(office.who);
  if (office && request.session.syncOnly) throw errors.restored();
  if (!worksWhenExpired && !isReading(request.method)) await refuseIfExpired(request);
}

/** Holds each route of `api` to the access that it declares, before its body is read, and then to its queue. */
export function guardRoutes(api: FastifyInstance): void {
  api.decorateRequest('user');
  api.decorateRequest('session');
  api.addHook('onRoute', ({ method: methods, url, config }) => {
    const access = config?.access;
    if (!access) throw new Error(`${String(methods)} ${url} must declare config.access.`);
    for (const method of [methods].flat().filter((name) => name !== 'HEAD')) {
      const worksWhenExpired = access === 'public' || isReading(method) || config.worksWhenExpired === true;
      api.apiRoutes.push({ method, url, access, worksWhenExpired });
    }
  });
  api.addHook('onRequest', admit);
  queueRequests(api);
}
