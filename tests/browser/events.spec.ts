import type { Page } from '@playwright/test';
import { STEPHENVILLE, publishEvent, springJackpot } from '../support/events';
import { expect, expectAccessible, shot, test } from './support';

const YEAR = new Date().getFullYear() + 1;
const jackpot = springJackpot(YEAR);

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('acceptance 4: an event makes five items, and importing again adds none', async ({
  server,
  rider,
  newDevice,
}) => {
  const publisher = await server.signUp();
  const event = await publishEvent(publisher, {
    ...jackpot,
    entryClose: `${YEAR}-03-05T23:00:00Z`,
  });
  const device = await newDevice(rider, { timezoneId: 'America/Denver' });
  const { page } = device;
  await button(page, 'Find events').click();
  await button(page, /Spring Jackpot/).click();
  await expect(shown(page, /Mar 5, 5:00 PM Central\s+4:00 PM your time/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Test Arena/).click();
  await expect(page).toHaveURL(new RegExp(`arenas/${event.arenaId}`));
  await button(page, 'Back').click();

  await button(page, 'Add to calendar').click();
  await expect(shown(page, '5 items added.')).toBeVisible();
  await shot(page, 'event');
  await button(page, 'Update calendar').click();
  await expect(shown(page, 'Your calendar is up to date.')).toBeVisible();
  await button(page, 'View').click();
  await expect(page.getByRole('heading', { name: `March ${YEAR}` })).toBeVisible();
  await shot(page, 'month');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(page.getByRole('checkbox', { name: /Spring Jackpot/ })).toHaveCount(5);
  await expect.poll(() => rider.list('/calendar-items')).toHaveLength(5);

  const entryClose = `${YEAR}-03-06T23:00:00.000Z`;
  await publisher.ok('PUT', `/events/${event.id}`, { ...event, entryClose });
  await device.open('calendar');
  await button(page, 'Review').click();
  await button(page, 'Update calendar').click();
  await expect(shown(page, '1 item updated.')).toBeVisible();
  await expect
    .poll(() => rider.list('/calendar-items'))
    .toContainEqual(expect.objectContaining({ type: 'deadline', start: entryClose }));
});

test('searches by position, association and dates', async ({ rider, newDevice }) => {
  const summer = { startDate: `${YEAR}-07-01`, endDate: `${YEAR}-07-04`, entryOpen: null };
  await publishEvent(rider, jackpot);
  await publishEvent(rider, { ...jackpot, ...summer, name: 'Summer Rodeo', association: 'WPRA' });
  await publishEvent(rider, { ...jackpot, name: 'Vegas Finals' }, { lat: 36.17, lng: -115.14 });
  const { page } = await newDevice(rider, {
    permissions: ['geolocation'],
    geolocation: { latitude: STEPHENVILLE.lat + 0.2, longitude: STEPHENVILLE.lng },
  });
  const cards = button(page, /Test Arena/);
  await button(page, 'Find events').click();
  await expect(cards).toHaveCount(3);

  await button(page, 'Distance').click();
  await shot(page, 'distance');
  await button(page, 'Use my location').click();
  await expect(cards).toHaveText([/Spring Jackpot.*14 mi/, /Summer Rodeo/]);
  await shot(page, 'events');
  await expectAccessible(page);

  await button(page, 'Dates').click();
  await page.getByLabel('From', { exact: true }).fill(`${YEAR}-07-03`);
  await button(page, 'Apply').click();
  await expect(cards).toHaveText([/Summer Rodeo/]);
  await button(page, 'Association').click();
  await page.getByLabel('Name', { exact: true }).fill('nbha');
  await button(page, 'Apply').click();
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(3);
});

test('falls back to a typed town when location is denied', async ({ rider, page }) => {
  await publishEvent(rider, jackpot);
  await publishEvent(rider, { ...jackpot, name: 'Vegas Finals' }, { lat: 36.17, lng: -115.14 });
  await button(page, 'Find events').click();
  await button(page, 'Distance').click();
  await button(page, 'Use my location').click();
  await expect(shown(page, /Location is turned off/)).toBeVisible();
  await page.getByLabel('Town or ZIP code', { exact: true }).fill('lipan tx');
  await expect(button(page, /Lipan, TX/)).toBeVisible();
  await shot(page, 'town');
  await button(page, /Lipan, TX/).click();
  await expect(button(page, /Test Arena/)).toHaveText([/Spring Jackpot.*25 mi/]);
});

test('offline, search says so and an added event still fills in a run', async ({
  server,
  rider,
  device,
  page,
}) => {
  const event = await publishEvent(await server.signUp(), jackpot);
  await rider.create('/horses', { name: 'Dusty' });
  await device.open(`events/${event.id}`);
  await button(page, 'Add to calendar').click();
  await expect.poll(() => rider.list('/calendar-items')).toHaveLength(5);

  await device.goOffline();
  await device.open('events');
  await expect(shown(page, /Finding events needs signal/)).toBeVisible();
  await shot(page, 'events-offline');
  await device.open(`events/${event.id}`);
  await expect(shown(page, /as of your last sync/)).toBeVisible();

  await device.open('run-form');
  await button(page, /^Event:/).click();
  await page.getByRole('radio', { name: /Spring Jackpot/ }).click();
  await page.getByRole('radio', { name: 'Short go' }).click();
  await shot(page, 'run-event');
  await button(page, /^Save/).click();
  await device.goOnline();
  await expect
    .poll(() => rider.list('/runs'))
    .toMatchObject([
      {
        eventId: event.id,
        goRoundId: event.goRounds[1].id,
        arenaId: event.arenaId,
        date: `${YEAR}-03-21`,
      },
    ]);
});

test('publishes at a private arena after asking, then edits and deletes', async ({
  server,
  rider,
  device,
  page,
}) => {
  const other = await server.signUp();
  const fill = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);
  await rider.create('/arenas', { name: 'Home Pen', city: 'Stephenville, TX', ...STEPHENVILLE });
  await device.open('events');
  await button(page, 'Publish event').first().click();
  await fill('Event name', 'Friday Jackpot');
  await button(page, /^Arena:/).click();
  await page.getByRole('radio', { name: /Home Pen/ }).click();
  await fill('First day', `${YEAR}-07-09`);
  await shot(page, 'publish');
  await fill('Entries close', `${YEAR}-07-02`);
  await button(page, 'Add fee date').click();
  await fill('Fee 1 date', `${YEAR}-07-03`);
  await fill('Fee 1 time', '12:00');
  await button(page, 'Add go-round').click();
  await fill('Round 1 time', '19:00');
  const publish = page.getByRole('button', { name: 'Publish', exact: true });
  await publish.click();
  await expect(shown(page, 'Add the time')).toBeVisible();
  await shot(page, 'publish-schedule');
  await expectAccessible(page);
  await fill('Close time', '17:00');

  await publish.click();
  await button(page, 'Cancel').click();
  await expect(shown(page, /Not published/)).toBeVisible();
  expect(await other.list('/events')).toEqual([]);
  await publish.click();
  await button(page, 'Make it public').click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
  const [event] = await other.list('/events');
  expect(event).toMatchObject({
    timeZone: 'America/Chicago',
    entryClose: `${YEAR}-07-02T22:00:00.000Z`,
    feeDue: [`${YEAR}-07-03T17:00:00.000Z`],
    goRounds: [{ label: 'Go 1', date: `${YEAR}-07-10T00:00:00.000Z` }],
    arena: { name: 'Home Pen', isPublic: true },
  });

  await button(page, 'Edit event').click();
  await fill('Round 1 name', 'Open 4D');
  await button(page, 'Save').click();
  await expect(shown(page, 'Open 4D')).toBeVisible();
  expect((await other.list('/events'))[0].goRounds).toEqual([
    { ...event.goRounds[0], label: 'Open 4D' },
  ]);

  await button(page, 'Edit event').click();
  await button(page, 'Delete event').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(shown(page, 'This event was taken out of the catalog.')).toBeVisible();
  expect(await other.list('/events')).toEqual([]);
});
