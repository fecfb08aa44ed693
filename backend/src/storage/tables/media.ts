import type { SchemaStep } from './area';

export type MediaTables = Record<never, never>;

export const createMediaTables: SchemaStep = async () => {};
