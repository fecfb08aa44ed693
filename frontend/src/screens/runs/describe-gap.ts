import { formatRunTime } from '@barrel/domain/values/time';

export function describeGap(gapMs: number): string {
  return gapMs === 0 ? 'The winning time' : `${formatRunTime(gapMs / 1000)} s behind the winner`;
}
