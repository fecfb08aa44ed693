import type { Routes } from '@/navigation';

export type MessagesParams = Record<never, never>;

export const messagesRoutes: Routes<MessagesParams> = {};
