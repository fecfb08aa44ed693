import { afterAll, beforeAll, expect, it } from 'vitest';
import { addToCalendar, keepEvent } from '@/core/reminders/add-to-calendar';
import type { Permission } from '@/core/reminders/notifier';
import { ReminderScheduler } from '@/core/reminders/scheduler';
import { openDevice } from '../support/device';
import { memoryNotifier, publishEvent } from '../support/events';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const HOUR_MS = 3_600_000;
const START = Date.parse('2027-02-01T00:00:00Z');
const hoursOn = (hours: number) => new Date(START + hours * HOUR_MS).toISOString();
const payment = (hours: number) =>
  ({ type: 'payment', title: `Fee ${hours}`, start: hoursOn(hours), reminders: [1440] }) as const;

async function openPhone(permission?: Permission) {
  const rider = await server.signUp();
  const device = await openDevice(rider);
  await device.sync.flush();
  const notifier = memoryNotifier(permission);
  const time = { now: START };
  const launch = () => new ReminderScheduler(device, notifier, () => new Date(time.now));
  const waiting = () =>
    [...notifier.waiting.values()].map(({ fireAt }) => fireAt.toISOString()).sort();
  return { ...device, rider, notifier, time, launch, waiting, scheduler: launch() };
}

it('acceptance 4: imports five items, once, even from two phones', async () => {
  const phone = await openPhone();
  const event = await publishEvent(await server.signUp());
  const tablet = await openDevice(phone.rider);
  await tablet.sync.flush();
  for (const device of [phone, tablet, phone]) await addToCalendar(device, event);
  for (const { sync } of [phone, tablet, phone]) await sync.flush();

  const items = await phone.rider.list('/calendar-items');
  expect(items.map(({ type, reminders }) => [type, reminders]).reverse()).toEqual(
    ['deadline', 'deadline', 'payment', 'competition', 'competition'].map((type) => [type, [1440]]),
  );
  expect([...phone.records.setAside, ...tablet.records.setAside]).toEqual([]);

  await phone.records.remove('calendarItem', items[0].id);
  await phone.sync.flush();
  expect((await addToCalendar(phone, event)).add).toHaveLength(1);
  await phone.sync.flush();
  expect(await phone.rider.list('/calendar-items')).toHaveLength(5);
});

it('moves a deadline and its reminders, keeps ticks, and drops open items that are gone', async () => {
  const phone = await openPhone();
  const { records, sync, waiting } = phone;
  const publisher = await server.signUp();
  const event = await publishEvent(publisher);
  await keepEvent(phone, event);
  await addToCalendar(phone, event);
  const titled = (label: string) =>
    records.all('calendarItem').find(({ title }) => title.startsWith(label))!;
  await records.update('calendarItem', titled('Entries close').id, { reminders: [60, 2880] });
  await records.update('calendarItem', titled('Fee due').id, { done: true });
  await expect.poll(waiting).toContain('2027-03-12T22:00:00.000Z');

  await publisher.ok('PUT', `/events/${event.id}`, {
    ...event,
    entryOpen: null,
    entryClose: '2027-03-15T17:00:00-05:00',
    feeDue: [],
    goRounds: event.goRounds.slice(0, 1),
  });
  await sync.flush();
  await addToCalendar(phone, records.get('event', event.id)!);

  expect(records.all('calendarItem')).toHaveLength(3);
  expect(titled('Fee due').done).toBe(true);
  expect(titled('Entries close').start).toBe('2027-03-15T22:00:00.000Z');
  await expect
    .poll(waiting)
    .toEqual(['2027-03-13T22:00:00.000Z', '2027-03-15T21:00:00.000Z', '2027-03-19T15:00:00.000Z']);
});

it('schedules the soonest 60 of 300, and tops up at a sync and at launch', async () => {
  const { records, sync, notifier, time, waiting, scheduler, launch } = await openPhone();
  const hours = (from: number) => Array.from({ length: 60 }, (_, n) => hoursOn(from + n));
  await Promise.all(
    Array.from({ length: 300 }, (_, n) =>
      records.create('calendarItem', payment(25 + ((n * 7) % 300))),
    ),
  );
  await scheduler.topUp();
  expect(waiting()).toEqual(hours(1));

  notifier.calls.length = 0;
  await scheduler.topUp();
  expect(notifier.calls).toEqual([]);

  const pass = (untilHours: number) => {
    time.now = START + untilHours * HOUR_MS;
    for (const [id, { fireAt }] of notifier.waiting) {
      if (fireAt.getTime() <= time.now) notifier.waiting.delete(id);
    }
  };
  pass(10);
  await sync.flush();
  await expect.poll(waiting).toEqual(hours(11));
  pass(100);
  launch();
  await expect.poll(waiting).toEqual(hours(101));
});

it('leaves a reminder that the phone is late with, and clears all at sign-out', async () => {
  const { records, time, waiting, scheduler } = await openPhone();
  await records.create('calendarItem', payment(25));
  await scheduler.topUp();
  time.now += 2 * HOUR_MS;
  await scheduler.topUp();
  expect(waiting()).toEqual([hoursOn(1)]);

  await scheduler.close();
  await records.create('calendarItem', payment(50));
  await scheduler.topUp();
  expect(waiting()).toEqual([]);
});

it('reports a refusal or a fault, and catches up once it is over', async () => {
  const { records, notifier, waiting, scheduler } = await openPhone('undecided');
  await records.create('calendarItem', payment(25));
  notifier.answer = 'denied';
  await scheduler.ask();
  expect(scheduler.status.getState()).toEqual({ permission: 'denied', failed: false });

  const { schedule } = notifier;
  Object.assign(notifier, { state: 'granted', schedule: () => Promise.reject(new Error('busy')) });
  await scheduler.topUp();
  expect(scheduler.status.getState().failed).toBe(true);

  notifier.schedule = schedule;
  await scheduler.topUp();
  expect(scheduler.status.getState()).toEqual({ permission: 'granted', failed: false });
  expect(waiting()).toEqual([hoursOn(1)]);
});
