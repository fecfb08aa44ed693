import { ledgerOf, ledgerTotals } from '@barrel/domain/rules/ledger-book';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openDevice, type TestDevice } from '../support/device';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it.each([
  ['timeSec', 15234],
  ['timeSec', 15.2345],
  ['winningTimeSec', -1],
  ['fee', -0.01],
  ['winnings', 12.345],
  ['placing', 0],
  ['date', '2027-02-29'],
])('refuses a run whose %s is %s, naming the field', async (field, value) => {
  const rider = await server.signUp();
  const horse = await rider.create('/horses', { name: 'Dusty' });
  const reply = await rider.post('/runs', {
    horseId: horse.id,
    date: '2027-01-02',
    [field]: value,
  });
  expect(reply).toMatchObject({ status: 400, body: { code: 'invalid', field } });
  expect(await rider.list('/runs')).toEqual([]);
});

interface Amounts {
  fee: number;
  winnings: number;
}

/** Adds the digits as written, so that it shares no arithmetic with the code under test. */
const centsOf = (amounts: number[]) =>
  amounts.reduce((total, dollars) => total + Number(dollars.toFixed(2).replace('.', '')), 0);

function totalsOfRuns(runs: (Amounts & { sidePots: Amounts[] })[]) {
  const entries = runs.flatMap((run) => [run, ...run.sidePots]);
  const income = centsOf(entries.map((each) => each.winnings));
  const expenses = centsOf(entries.map((each) => each.fee));
  return { income, expenses, net: income - expenses };
}

const ledgerOn = ({ records }: TestDevice) =>
  ledgerOf({
    transaction: records.all('transaction'),
    run: records.all('run'),
    healthRecord: [],
    nutritionEntry: [],
    maintenanceLog: [],
  });

const dollars = fc.oneof(
  fc.constant(0),
  fc.nat(500_000).map((cents) => cents / 100),
);
const amounts = { fee: dollars, winnings: dollars };
const step = fc.record({
  phone: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...(['add', 'add', 'edit', 'edit', 'edit', 'move', 'delete', 'deleteHorse'] as const),
    ...(['sync', 'sync', 'sync', 'loseReply', 'useMine'] as const),
  ),
  pick: fc.nat(5),
  changes: fc.record(
    {
      ...amounts,
      sidePots: fc.array(fc.record(amounts), { maxLength: 3 }),
      date: fc.constantFrom('2026-09-30', '2026-10-01', '2027-01-01'),
    },
    { requiredKeys: [] },
  ),
});

it('keeps Money’s totals equal to the runs’, on two phones and the server', async () => {
  const seen = { conflicts: 0, transactions: 0 };
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      const rider = await server.signUp();
      const horses = [];
      for (const name of ['Dusty', 'Biscuit', 'Cash'])
        horses.push(await rider.create('/horses', { name }));
      await rider.create('/runs', { horseId: horses[0].id, date: '2026-10-01', fee: 50 });
      let losingReplies = false;
      const open = () =>
        openDevice(rider, {
          wrap: (link) => async (request) => {
            const reply = await link(request);
            return losingReplies ? Promise.reject(new Error('reply lost')) : reply;
          },
        });
      const phones = [await open(), await open()] as const;
      for (const phone of phones) await phone.sync.flush();

      async function expectServerAgrees() {
        const [runs, ledger] = await Promise.all([
          rider.list('/runs'),
          rider.list('/transactions'),
        ]);
        expect(ledgerTotals(ledger)).toEqual(totalsOfRuns(runs));
        return ledger;
      }

      for (const { phone, action, pick, changes } of steps) {
        const { records, sync } = phones[phone];
        const oneOf = <T>(list: T[]) => list[pick % list.length];
        const [horse, run] = [oneOf(records.all('horse')), oneOf(records.all('run'))];
        const aside = oneOf(records.setAside);
        if (action === 'add' && horse) {
          await records.create('run', { horseId: horse.id, date: '2027-01-01', ...changes });
        }
        if (action === 'edit' && run) await records.saveForm('run', run.id, run, changes);
        if (action === 'move' && run) await records.update('run', run.id, { horseId: horse?.id });
        if (action === 'delete' && run) await records.remove('run', run.id);
        if (action === 'deleteHorse' && horse && pick < 2) await records.remove('horse', horse.id);
        if (action === 'useMine' && aside) await records.insist(aside);
        if (action === 'sync' || action === 'loseReply') {
          losingReplies = action === 'loseReply';
          await sync.now();
          losingReplies = false;
          seen.conflicts += records.setAside.length;
          await expectServerAgrees();
        }
        expect(ledgerTotals(ledgerOn(phones[phone]))).toEqual(totalsOfRuns(records.all('run')));
      }

      for (const phone of [...phones, ...phones]) await phone.sync.flush();
      const lines = (ledger: ReturnType<typeof ledgerOn>) =>
        ledger.map((t) => [t.id, t.kind, t.amount, t.date, t.horseId].join()).sort();
      const onServer = lines(await expectServerAgrees());
      seen.transactions += onServer.length;
      for (const phone of phones) {
        expect(phone.records.unsentCount).toBe(0);
        expect(lines(ledgerOn(phone))).toEqual(onServer);
      }
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 15 });
  expect(seen.conflicts).toBeGreaterThan(0);
  expect(seen.transactions).toBeGreaterThan(0);
}, 120_000);
