import { inviteSchema, userPatchSchema, type ResetLinkReply } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { refuseIfExpired } from '../accounts/guard';
import { writeCompany } from '../db/write';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery } from '../http/paging';
import { inviteUser, withdrawInvitation } from './invitations';
import { editUser, issueResetToken, listUsers } from './users';

export async function userRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  // Captured work must still reach the office after expiry, so a user can always be let back in.
  const adminAnyTime = { config: { access: 'admin', worksWhenExpired: true } } as const;

  app.get('/users', { config: { access: 'manager' } }, async (request) =>
    listUsers(context.db, request.user.companyId, readQuery(request, pageQuery)),
  );

  app.post('/users', { config: { access: 'admin' } }, async (request) => {
    const input = readBody(request, inviteSchema);
    return writeCompany(context, request.user.companyId, (write) => inviteUser(write, input));
  });

  app.patch('/users/:id', adminAnyTime, async (request) => {
    const id = readId(request, 'user');
    const patch = readBody(request, userPatchSchema);
    if (Object.keys(patch).some((field) => field !== 'active')) await refuseIfExpired(request);
    return writeCompany(context, request.user.companyId, (write) => editUser(write, id, patch));
  });

  app.delete('/users/:id', adminAnyTime, async (request, reply) => {
    const id = readId(request, 'user');
    await writeCompany(context, request.user.companyId, (write) => withdrawInvitation(write, id));
    return reply.status(204).send();
  });

  // Each admin answers for themselves, so that one whom the restore let back in cannot answer for the rest.
  app.post('/users/checked', adminAnyTime, async ({ user }, reply) => {
    await context.db.updateTable('users').set({ checkUsersSince: null }).where('id', '=', user.id).execute();
    return reply.status(204).send();
  });

  app.post('/users/:id/reset-link', adminAnyTime, async (request): Promise<ResetLinkReply> => {
    const id = readId(request, 'user');
    const { companyId } = request.user;
    return { resetToken: await writeCompany(context, companyId, (write) => issueResetToken(write, id)) };
  });
}
