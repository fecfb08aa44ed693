import { defineSafetyNet } from '@/platform/safety-net';
import { runtime } from '.';

defineSafetyNet(async (timeUp) => {
  const rider = await runtime.rider();
  await rider?.uploads.background.catchUp(timeUp);
});
