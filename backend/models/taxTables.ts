import type { Generated } from 'kysely';

export interface Filing {
  ein: string;
  /** The YYYYMM in which the fiscal year ends. */
  period: number;
  totalRevenue: number | null;
  totalExpenses: number | null;
  netAssets: number | null;
}

export interface TaxTables {
  /** One row. */
  taxSync: { startedAt: Date | null; finishedAt: Date | null; claimedUntil: Date };
  /** One of the IRS's files. Its filings are unseen until the whole run has succeeded and set `inUse`. */
  taxExtracts: {
    id: Generated<number>;
    year: number;
    form: string;
    url: string;
    etag: string | null;
    lastModified: string | null;
    sha256: string;
    inUse: Generated<boolean>;
  };
  taxFilings: Filing & { extractId: number };
}
