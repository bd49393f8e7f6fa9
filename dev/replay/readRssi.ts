import type {RssiRow} from '../standins/FakeRadio';
import {inTimeOrder, readTable} from './readTable';

export const readRssi = (text: string): RssiRow[] =>
  inTimeOrder(
    // An empty reading becomes 0, which is how a radio says that it has none.
    readTable(text, ['t_ms', 'rssi_dbm']).map(row => ({
      tMs: row.milliseconds('t_ms'),
      rssi: row.optional('rssi_dbm') ?? 0,
    })),
  );
