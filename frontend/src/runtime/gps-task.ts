import { defineGpsTask } from '@/platform/gps';
import { runtime } from '.';

defineGpsTask(async (fixes) => (await runtime.rider())?.trips.take(fixes));
