import { z } from 'zod';

const figure = z.number().nullable();

/** A figure is null where the weather server has no data for it. `code` is a WMO weather code. */
export const weather = z.object({
  temperatureF: z.number(),
  windMph: figure,
  code: figure,
  /** Today and the next two days, on the arena's own calendar. */
  days: z.array(
    z.object({ date: z.string(), highF: figure, lowF: figure, rainPercent: figure, code: figure }),
  ),
});
export type Weather = z.infer<typeof weather>;

/** Each sky with the highest code that means it. */
const SKIES = [
  [1, 'Clear'],
  [2, 'Partly cloudy'],
  [3, 'Overcast'],
  [48, 'Fog'],
  [55, 'Drizzle'],
  [57, 'Freezing rain'],
  [65, 'Rain'],
  [67, 'Freezing rain'],
  [77, 'Snow'],
  [82, 'Rain'],
  [86, 'Snow'],
  [99, 'Thunderstorms'],
] as const;
export type Sky = (typeof SKIES)[number][1];

export function skyOf(code: number | null): Sky | undefined {
  return code === null ? undefined : SKIES.find(([highest]) => code <= highest)?.[1];
}
