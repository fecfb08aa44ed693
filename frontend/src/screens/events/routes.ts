import type { Routes } from '@/navigation';
import { EventFormScreen } from './EventFormScreen';
import { EventScreen } from './EventScreen';
import { EventsScreen } from './EventsScreen';

export type EventsParams = {
  Events: undefined;
  Event: { eventId: string };
  EventForm: { eventId?: string } | undefined;
};

export const eventsRoutes: Routes<EventsParams> = {
  Events: {
    component: EventsScreen,
    title: 'Find events',
    path: 'events',
    kind: 'push',
    link: { label: 'Find events', icon: 'trophy-outline', order: 1 },
  },
  Event: { component: EventScreen, title: 'Event', path: 'events/:eventId', kind: 'push' },
  EventForm: {
    component: EventFormScreen,
    title: 'Event details',
    path: 'event-form',
    kind: 'form',
  },
};
