import { fileURLToPath } from 'node:url';
import { suggestDivision, USUAL_SPLIT } from '@barrel/domain/rules/division-split';
import { dayOf } from '@barrel/domain/values/day';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { Api } from '@/api/client';
import { nodeTransport } from '../../frontend/node/ports';
import { sendFiles } from '../../frontend/node/send-files';

export const RIDER = { email: 'rider@example.com', password: 'sample-rider' };
const SELLER = { email: 'seller@example.com', password: 'sample-seller' };

const CLIPS = ['red-dirt', 'sand', 'indoor'];
const ARENAS = [
  { name: 'Sample County Arena', city: 'Stephenville, TX', lat: 32.22, lng: -98.2 },
  { name: 'Sample Fairgrounds', city: 'Glen Rose, TX', lat: 32.23, lng: -97.76 },
  { name: 'Sample Expo Center', city: 'Waco, TX', lat: 31.55, lng: -97.15 },
];
/** Milliseconds behind the winner, newest run first. */
const GAPS = [
  112, 640, 298, 1130, 0, 845, 530, 1420, 371, 702, 2210, 564, 1075, 455, 910, 1660, 620, 1240, 780,
  2050,
];
const PAYOUTS = [420, 265, 140];

const saved = z.looseObject({ id: z.string() });
const day = (offset: number): string => dayOf(addDays(new Date(), offset));
const at = (offset: number, hour: string): string =>
  new Date(`${day(offset)}T${hour}:00`).toISOString();

async function signUp(serverUrl: string, account: typeof RIDER, displayName: string) {
  const transport = nodeTransport(serverUrl);
  const session = z.object({ token: z.string(), user: saved });
  const body = { ...account, displayName };
  const { token, user } = await new Api(transport).post('/auth/signup', body, session);
  const api = new Api(transport, { token: async () => token, rejected: () => {} });
  const add = async (path: string, draft: object): Promise<string> =>
    (await api.post(path, draft, saved)).id;
  /** The server may change a video meanwhile, as it makes the viewing copy. */
  async function change(path: string, changes: object): Promise<void> {
    const read = await api.get(path, saved);
    await api.put(path, { ...read, ...changes }, saved).catch(async (error: unknown) => {
      if ((await api.get(path, saved)).updatedAt === read.updatedAt) throw error;
      await change(path, changes);
    });
  }
  async function film(clip: string, links: object): Promise<string> {
    const file = fileURLToPath(new URL(`clips/${clip}.mp4`, import.meta.url));
    const [result] = await sendFiles([file], { serverUrl, ...account });
    if (!result || 'problem' in result) throw new Error(`${clip}: ${result?.problem}`);
    await change(`/videos/${result.id}`, links);
    return result.id;
  }
  return { id: user.id, add, change, film };
}

type Sample = Awaited<ReturnType<typeof signUp>>;

async function addRuns({ add, film }: Sample, horses: string[], arenas: string[]): Promise<void> {
  for (const [n, gap] of GAPS.entries()) {
    const winner = 15_200 + (n % 3) * 650 + ((n * 47) % 190);
    const times = { timeSec: (winner + gap) / 1000, winningTimeSec: winner / 1000 };
    // Close behind a division's fastest time is in the money.
    const place = Math.floor((gap < 1000 ? gap % 500 : gap % 1000) / 70);
    const runId = await add('/runs', {
      ...times,
      horseId: horses[n % 2],
      arenaId: arenas[n % 3],
      date: day(-1 - n * 3),
      split: USUAL_SPLIT,
      division: suggestDivision({ ...times, split: USUAL_SPLIT }),
      placing: place + 1,
      fee: 55,
      winnings: PAYOUTS[place] ?? 0,
    });
    const notes = 'Sample note: good rate into first, a step wide leaving second.';
    if (n < 6) await film(CLIPS[n % 3] as string, { runId, notes });
  }
}

async function addUpkeep({ add }: Sample, horses: string[], arenas: string[]): Promise<void> {
  for (const horseId of horses) {
    const shoes = { type: 'farrier', product: 'Full set', cost: 160 };
    await add('/health-records', { horseId, date: day(-4), ...shoes });
    const feed = { feed: 'Alfalfa', amount: '2 flakes, twice a day' };
    await add('/nutrition-entries', { horseId, startDate: day(-60), ...feed });
  }
  const rigId = await add('/rigs', { kind: 'truck', name: 'Sample truck', odometer: 84_600 });
  const oil = { type: 'Oil change', odometer: 79_500, cost: 135, nextDueOdometer: 84_500 };
  await add('/maintenance-logs', { rigId, date: day(-70), ...oil });
  for (const [n, arenaId] of arenas.entries()) {
    const offset = -1 - n * 3;
    const times = { startedAt: at(offset, '07'), endedAt: at(offset, '19') };
    const trip = { mode: 'gps', purpose: 'Barrel race', miles: 52 + n * 61 };
    await add('/trips', { rigId, arenaId, ...times, ...trip });
    const fuel = { kind: 'expense', category: 'fuel', note: 'Diesel', amount: 38.4 + n * 25 };
    await add('/transactions', { rigId, date: day(offset), ...fuel });
  }
  await add('/goals', { horizon: 'short', text: 'Three 1D runs in a row', targetDate: day(60) });
  await add('/goals', { horizon: 'long', text: 'Qualify for the state finals' });
  const care = { type: 'horseCare', title: 'Vaccines', horseId: horses[0] };
  await add('/calendar-items', { ...care, start: at(3, '10') });
  await add('/calendar-items', { type: 'payment', title: 'Stall fee', start: at(6, '17') });
}

async function addNeighbour(seller: Sample, rider: Sample): Promise<void> {
  const { lat, lng } = ARENAS[0] as { lat: number; lng: number };
  const hall = { name: 'Sample Event Center', city: 'Stephenville, TX', lat, lng };
  const arenaId = await seller.add('/arenas', hall);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const [name, offset] of Object.entries({ 'Sample Jackpot': 12, 'Sample Classic': 33 })) {
    await seller.add('/events', {
      ...{ name, arenaId, timeZone, startDate: day(offset), endDate: day(offset + 1) },
      entryClose: at(offset - 5, '17'),
      goRounds: [
        { label: 'Go 1', date: at(offset, '10') },
        { label: 'Short go', date: at(offset + 1, '13') },
      ],
    });
  }
  const birthYear = new Date().getFullYear() - 8;
  const horse = { name: 'Sample Sorrel', breed: 'Quarter Horse', sex: 'gelding', birthYear };
  const horseId = await seller.add('/horses', horse);
  const listingId = await seller.add('/listings', {
    ...{ horseId, title: 'Sample 2D gelding', price: 18_500, status: 'active' },
    description: 'A sample listing: this horse is not for sale.',
    location: { lat, lng },
    videoIds: [await seller.film('sand', { horseId })],
  });
  await rider.add('/messages', { listingId, body: 'How is he in the alley?' });
  await seller.add('/messages', { listingId, toId: rider.id, body: 'Quiet. Come and try him.' });
}

/** Enters a sample rider's last two months through the API, as her phone would. */
export async function enterSeason(serverUrl: string): Promise<void> {
  const rider = await signUp(serverUrl, RIDER, 'Sample Rider');
  // Her season began before her oldest run, whatever today's date.
  const seasonStartMonth = addDays(new Date(), -GAPS.length * 3).getMonth() + 1;
  await rider.change(`/users/${rider.id}`, { seasonStartMonth });
  const year = new Date().getFullYear();
  const breed = 'Quarter Horse';
  const horses = [
    await rider.add('/horses', { name: 'Sample Bay', breed, sex: 'mare', birthYear: year - 9 }),
    await rider.add('/horses', { name: 'Sample Roan', breed, sex: 'gelding', birthYear: year - 6 }),
  ];
  const arenas = await Promise.all(ARENAS.map((arena) => rider.add('/arenas', arena)));
  await addRuns(rider, horses, arenas);
  await addUpkeep(rider, horses, arenas);
  await addNeighbour(await signUp(serverUrl, SELLER, 'Sample Seller'), rider);
}
