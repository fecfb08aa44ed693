import type { Routes } from '@/navigation';
import { InboxScreen } from './InboxScreen';
import { ThreadScreen } from './ThreadScreen';
import { useUnreadCount } from './useThreads';

export type MessagesParams = {
  Messages: undefined;
  Thread: { listingId: string; withId: string };
};

export const messagesRoutes: Routes<MessagesParams> = {
  Messages: {
    component: InboxScreen,
    title: 'Messages',
    path: 'inbox',
    kind: 'push',
    link: { label: 'Messages', icon: 'chatbubbles-outline', order: 6, useCount: useUnreadCount },
  },
  Thread: {
    component: ThreadScreen,
    title: 'Conversation',
    path: 'inbox/:listingId/:withId',
    kind: 'push',
  },
};
