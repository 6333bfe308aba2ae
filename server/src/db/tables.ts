import type { Kysely } from 'kysely';
import type { AccountTables } from './schema/accounts';
import type { CatalogueTables } from './schema/catalogue';
import type { ClientTables } from './schema/clients';
import type { CompanyTables } from './schema/companies';
import type { CreateTables } from './schema/creates';
import type { FileTables } from './schema/files';
import type { FormTables } from './schema/forms';
import type { JobCardTables } from './schema/jobCards';
import type { JobSearchTables } from './schema/jobLists';
import type { JobTables } from './schema/jobs';
import type { ReportTables } from './schema/reports';
import type { StockTables } from './schema/stock';
import type { SyncTables } from './schema/sync';

export interface Tables
  extends
    CompanyTables,
    AccountTables,
    ClientTables,
    CatalogueTables,
    StockTables,
    FormTables,
    JobTables,
    JobCardTables,
    JobSearchTables,
    SyncTables,
    FileTables,
    CreateTables,
    ReportTables {}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
