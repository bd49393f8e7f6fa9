import {DatabaseError} from 'pg';
import type {Context} from '../context';
import type {Delivery} from './delivery';
import {storeReports} from './storeReports';

/** SQLSTATE classes 22 and 23: the fault is in the rows, so another try would fail too. */
const isBadData = (error: unknown): error is DatabaseError =>
  error instanceof DatabaseError && /^2[23]/.test(error.code ?? '');

const halves = <Item>(items: Item[]) => {
  const middle = Math.floor(items.length / 2);
  return [items.slice(0, middle), items.slice(middle)];
};

/** What to try in place of a refused batch. Nothing, once a single report is at fault. */
function narrow(batch: Delivery[]): Delivery[][] {
  const [only] = batch;
  if (!only || batch.length > 1) {
    return halves(batch);
  }
  return only.reports.length > 1
    ? halves(only.reports).map(reports => [{...only, reports}])
    : [];
}

/** Stores a batch but for the reports that the database refuses, and counts those. */
export async function storeIsolated(
  context: Context,
  batch: Delivery[],
): Promise<number> {
  try {
    await storeReports(context.db, batch);
    return 0;
  } catch (error) {
    // Retention or a failover may have taken a remembered trip away.
    const remembering = batch.filter(({sender}) => sender.trip);
    remembering.forEach(({sender}) => (sender.trip = null));
    if (!isBadData(error)) {
      throw error;
    }
    const parts = remembering.length > 0 ? [batch] : narrow(batch);
    if (parts.length === 0) {
      // Not the whole error: its text may quote a position.
      context.log.warn(
        {serial: batch[0]?.sender.serial, code: error.code},
        'report discarded',
      );
      return 1;
    }
    let discarded = 0;
    for (const part of parts) {
      discarded += await storeIsolated(context, part);
    }
    return discarded;
  }
}
