export const UNPLACED = 'Unplaced';

/** `2d`, `2-D` and `2 D` are all `2D`. Any other label keeps the rider's spelling. */
export function normaliseDivision(typed: string): string {
  const label = typed.trim().replace(/\s+/g, ' ');
  const number = /^(\d{1,2}) ?[-–—]? ?d$/i.exec(label)?.[1];
  return number ? `${Number(number)}D` : label;
}

export interface DivisionCount {
  label: string;
  count: number;
}

const numberOf = (label: string): number => (/^\d+D$/.test(label) ? parseInt(label, 10) : Infinity);

function inChartOrder(a: DivisionCount, b: DivisionCount): number {
  const [first, second] = [numberOf(a.label), numberOf(b.label)];
  return first === second ? a.label.localeCompare(b.label) : first - second;
}

/**
 * Runs per division: 1D to 4D always, then any other label whatever its case, and last the runs
 * that have none.
 */
export function countDivisions(runs: readonly { division: string }[]): DivisionCount[] {
  const groups = new Map(
    ['1D', '2D', '3D', '4D', UNPLACED].map((label) => [label.toLowerCase(), { label, count: 0 }]),
  );
  for (const run of runs) {
    const label = normaliseDivision(run.division) || UNPLACED;
    const group = groups.get(label.toLowerCase()) ?? { label, count: 0 };
    group.count++;
    groups.set(label.toLowerCase(), group);
  }
  const counts = [...groups.values()];
  return [
    ...counts.filter(({ label }) => label !== UNPLACED).sort(inChartOrder),
    ...counts.filter(({ label }) => label === UNPLACED),
  ];
}
