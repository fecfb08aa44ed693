import type { SchemaStep } from './area';

export type CatalogTables = Record<never, never>;

export const createCatalogTables: SchemaStep = async () => {};
