export interface TaxTables {
  taxSyncs: { finishedAt: Date };
}
