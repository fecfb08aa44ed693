import type { SchemaStep } from './area';

export type ShareTables = Record<never, never>;

export const createShareTables: SchemaStep = async () => {};
