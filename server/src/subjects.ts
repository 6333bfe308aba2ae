import type { FastifyPluginAsync } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { healthRoutes } from './http/health';

/** The API, one plugin a subject. */
export const SUBJECTS: FastifyPluginAsync[] = [healthRoutes, accountRoutes];
