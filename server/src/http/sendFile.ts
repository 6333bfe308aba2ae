import type { FastifyReply } from 'fastify';

/** The server makes every `name`, so it needs no escaping. */
export const sendFile = (reply: FastifyReply, type: string, name: string, bytes: Buffer): FastifyReply =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(bytes);
