import { LEDGER_SOURCES } from '@barrel/domain/records/kinds/money';
import { linkedTransactionIds, linkedTransactions } from '@barrel/domain/rules/ledger';
import { ApiError } from '../../http/errors';
import type { RecordHooks } from './hooks';

/** Keeps the transactions that runs and costs make in step with them, and read-only. */
export function keepLedger(hooks: RecordHooks): void {
  for (const kind of LEDGER_SOURCES) {
    hooks.afterWrite(kind, async (writer, { id, before, after }) => {
      const wanted = after ? linkedTransactions(kind, after) : [];
      for (const transactionId of linkedTransactionIds(id)) {
        const transaction = wanted.find((each) => each.id === transactionId);
        if (transaction) await writer.save('transaction', transaction);
        else if (before && (await writer.get('transaction', transactionId))) {
          await writer.remove('transaction', transactionId);
        }
      }
    });
  }
  hooks.beforeWrite('transaction', (_, { before, after, byRider }) => {
    if (byRider && before?.source) {
      throw new ApiError(403, 'read_only', 'Change the run or record that made this transaction');
    }
    return after;
  });
}
