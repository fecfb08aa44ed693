import type { SchemaStep } from './area';

export type MarketTables = Record<never, never>;

export const createMarketTables: SchemaStep = async () => {};
