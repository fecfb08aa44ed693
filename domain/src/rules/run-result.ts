import type { FieldsOf } from '../records/registry';
import { formatCentsShort } from '../values/money';
import { formatRunTime } from '../values/time';
import { dotted } from '../values/words';
import { runEarningsCents } from './ledger';

/** `1st`, `12th`, `23rd` */
export function formatPlacing(placing: number): string {
  const isTeen = Math.floor(placing / 10) % 10 === 1;
  return `${placing}${(!isTeen && ['th', 'st', 'nd', 'rd'][placing % 10]) || 'th'}`;
}

export function formatOfficialTime(timeSec: number | null): string {
  return timeSec === null ? 'No time' : formatRunTime(timeSec);
}

/** `15.912 · 2D · 3rd · $320`, leaving out what the run does not have. */
export function resultLine(run: FieldsOf<'run'>): string {
  const won = runEarningsCents(run);
  return dotted(
    formatOfficialTime(run.timeSec),
    run.penalty && 'Knocked barrel',
    run.division,
    run.placing !== null && formatPlacing(run.placing),
    won > 0 && formatCentsShort(won),
  );
}
