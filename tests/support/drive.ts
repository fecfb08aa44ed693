import type { Fix } from '@barrel/domain/rules/odometer';
import { seededRandom } from './bad-link';

const METERS_PER_DEGREE = 111_319.5;
const TICK_S = 2;

/**
 * A truck and its phone's GPS. The error wanders slowly, as real error does, with jitter on top.
 * One fix in 100 is poor and says so; one in 200 is hundreds of metres out and claims to be good.
 */
export function simulatedTruck(seed: number, { reportsSpeed = true, startAt = Date.now() } = {}) {
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const truck = { lat: 32.2, lng: -98.2, heading: 0, turning: 0, at: startAt, drift: [0, 0] };

  function tick(speed: number): Fix {
    if (random() < 0.03) truck.turning = random() < 0.5 ? 0 : normal() * 0.04;
    truck.heading += truck.turning * TICK_S;
    const eastward = METERS_PER_DEGREE * Math.cos((truck.lat * Math.PI) / 180);
    truck.lat += (speed * TICK_S * Math.cos(truck.heading)) / METERS_PER_DEGREE;
    truck.lng += (speed * TICK_S * Math.sin(truck.heading)) / eastward;
    truck.at += TICK_S * 1000;
    truck.drift = truck.drift.map((meters) => meters * 0.97 + normal() * 2);
    const luck = random();
    const jitter = luck < 0.015 ? 250 : 4;
    return {
      lat: truck.lat + (truck.drift[0] + normal() * jitter) / METERS_PER_DEGREE,
      lng: truck.lng + (truck.drift[1] + normal() * jitter) / eastward,
      at: truck.at,
      accuracy: luck < 0.01 ? 300 : 5 + random() * 15,
      speed: reportsSpeed ? Math.abs(speed + normal() * 0.3) : null,
    };
  }

  return {
    /** Highway, with a slow town and its square corners every ten miles. */
    drive(miles: number) {
      const fixes: Fix[] = [];
      for (let left = miles * 1609.344; left > 0;) {
        const inTown = left % 16_000 < 1500;
        if (inTown && random() < 0.04) truck.heading += random() < 0.5 ? Math.PI / 2 : -Math.PI / 2;
        const speed = Math.min(inTown ? 11 : 29, left / TICK_S);
        fixes.push(tick(speed));
        left -= speed * TICK_S;
      }
      return fixes;
    },
    park: (minutes: number) => Array.from({ length: (minutes * 60) / TICK_S }, () => tick(0)),
  };
}
