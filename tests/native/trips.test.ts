import { randomUUID } from 'node:crypto';
import type { Fix } from '@barrel/domain/rules/odometer';
import { beforeEach, expect, it, vi } from 'vitest';
import { TripRecorder } from '@/core/trips/recorder';
import { defineGpsTask, deviceGps } from '@/platform/gps';
import { memoryStore, openDevice } from '../support/device';
import { simulatedTruck } from '../support/drive';

/** The system's side of expo-location, which outlives the app. */
const system = vi.hoisted(() => ({}) as Record<string, any>);

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('expo-task-manager', () => ({ defineTask: (_, run) => (system.runTask = run) }));
vi.mock('expo-location', () => {
  const permission = async () => ({ granted: system.granted, canAskAgain: system.granted });
  return {
    Accuracy: { High: 4 },
    ActivityType: { AutomotiveNavigation: 2 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    hasStartedLocationUpdatesAsync: async () => Boolean(system.task),
    async startLocationUpdatesAsync(_, options) {
      if (!system.granted || !options.foregroundService) throw new Error('Not authorized');
      if (system.expoGo || !system.inFront) throw new Error('Cannot start the foreground service');
      system.task = options;
    },
    async stopLocationUpdatesAsync() {
      if (!system.task) throw new Error('Task not found');
      system.task = undefined;
    },
    async watchPositionAsync(_, listener) {
      system.watcher = listener;
      return { remove: () => (system.watcher = undefined) };
    },
  };
});

let storage: ReturnType<typeof memoryStore>;
beforeEach(() => {
  Object.assign(system, { granted: true, inFront: true, expoGo: false, task: undefined });
  storage = memoryStore();
});

async function launch() {
  const device = await openDevice(
    { id: randomUUID(), url: 'http://127.0.0.1:1', token: '' },
    { storage },
  );
  const trips = await TripRecorder.open(device, deviceGps());
  defineGpsTask((fixes) => trips.take(fixes));
  return { trips, records: device.records };
}

async function deliver(fixes: Fix[]) {
  for (const { lat, lng, at, ...quality } of fixes) {
    const location = { timestamp: at, coords: { latitude: lat, longitude: lng, ...quality } };
    if (system.task) await system.runTask({ data: { locations: [location] } });
    else system.watcher?.(location);
  }
  // Unless told not to, iOS pauses once the phone stands still, and does not start again.
  if (fixes.at(-1)!.speed! < 1 && system.task?.pausesUpdatesAutomatically !== false)
    system.task = undefined;
}

it('records 200 miles within 2%, through a fuel stop and a restart in the background', async () => {
  const [id, truck] = [randomUUID(), simulatedTruck(11)];
  await (await launch()).trips.start(id, { mode: 'gps' });
  system.inFront = false;
  await deliver([{ lat: 40, lng: -90, at: Date.now() - 3_600_000, accuracy: 5, speed: 9 }]);
  await deliver(truck.drive(90));
  await deliver(truck.park(20));
  await deliver(truck.drive(50));
  truck.drive(1);

  const { trips, records } = await launch();
  await deliver(truck.drive(59));
  expect(trips.state.getState().gps).toBe('background');
  await trips.end(id);
  expect(Math.abs(records.get('trip', id)!.miles - 200)).toBeLessThan(4);
  expect([system.task, await storage.get('trip')]).toEqual([undefined, null]);
});

it('counts while the app is open where there is no background location', async () => {
  system.expoGo = true;
  const [id, { trips, records }] = [randomUUID(), await launch()];
  await trips.start(id, { mode: 'gps' });
  await deliver(simulatedTruck(3).drive(10));
  await trips.end(id);
  expect(trips.state.getState().gps).toBe('whileOpen');
  expect(records.get('trip', id)!.miles).toBeCloseTo(10, 0);
  expect(system.watcher).toBeUndefined();
});

it('starts no GPS trip when location is denied, and stops for a deleted one', async () => {
  const [id, { trips, records }] = [randomUUID(), await launch()];
  system.granted = false;
  await expect(trips.start(id, { mode: 'gps' })).rejects.toThrow('Location is turned off');
  expect([await trips.gps.isDenied(), records.all('trip')]).toEqual([true, []]);
  system.granted = true;
  await trips.start(id, { mode: 'gps' });
  await records.remove('trip', id);
  await expect.poll(() => system.task).toBeUndefined();
});
