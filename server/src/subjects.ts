import type { FastifyPluginAsync } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { billingRoutes } from './billing/routes';
import { catalogueRoutes } from './catalogue/routes';
import { clientRoutes } from './clients/routes';
import { companyRoutes } from './company/routes';
import { formRoutes } from './forms/routes';
import { healthRoutes } from './http/health';
import { importRoutes } from './imports/routes';
import { jobRoutes } from './jobs/routes';
import { mediaRoutes } from './media/routes';
import { phoneRoutes } from './phones/routes';
import { pdfRoutes } from './reports/pdf/routes';
import { reportRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { jobListRoutes } from './jobs/listRoutes';
import { stockRoutes } from './stock/routes';
import { userRoutes } from './users/routes';

/** The API, one plugin a subject. */
export const SUBJECTS: FastifyPluginAsync[] = [
  healthRoutes,
  accountRoutes,
  syncRoutes,
  mediaRoutes,
  jobRoutes,
  companyRoutes,
  userRoutes,
  phoneRoutes,
  billingRoutes,
  clientRoutes,
  catalogueRoutes,
  stockRoutes,
  formRoutes,
  jobListRoutes,
  pdfRoutes,
  reportRoutes,
  importRoutes,
];
