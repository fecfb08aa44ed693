import { Outbox } from '@/core/messages/outbox';
import type { RiderBase } from '@/core/session/rider';

export type Messages = Outbox;

export function openMessages(base: RiderBase): Promise<Messages> {
  return Outbox.open(base);
}
