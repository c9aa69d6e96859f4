import { UserFacingError } from '@/models/errors';
import type { Compound } from '@/models/protocol/compound';
import type { Protocol } from '@/models/protocol/protocol';

import type { StoreReader } from '../engine/store-reader';
import type { TableRecords } from '../engine/tables';
import type { Transaction } from '../engine/transaction';

export async function readProtocol(reader: StoreReader): Promise<Protocol> {
  const [compounds, schedules, routines, stacks] = await Promise.all([
    reader.readRecords('compounds'),
    reader.readRecords('schedules'),
    reader.readRecords('routines'),
    reader.readRecords('stacks'),
  ]);
  return { compounds, schedules, routines, stacks };
}

export async function readCompound(reader: StoreReader, compoundId: string): Promise<Compound> {
  const compound = (await reader.readRecords('compounds')).find(({ id }) => id === compoundId);
  if (!compound) throw new UserFacingError('This compound no longer exists.');
  return compound;
}

async function stageDifference<Name extends keyof Protocol>(
  transaction: Transaction,
  tableName: Name,
  before: readonly TableRecords[Name][],
  after: readonly TableRecords[Name][],
): Promise<void> {
  const recordsBefore = new Set(before);
  const recordsAfter = new Set(after);
  await transaction.changeRecords(tableName, {
    remove: before.filter((record) => !recordsAfter.has(record)),
    put: after.filter((record) => !recordsBefore.has(record)),
  });
}

/** Applies a pure `update` to the protocol and stages the records whose identity changed. */
export async function updateProtocol(
  transaction: Transaction,
  update: (protocol: Protocol) => Protocol,
): Promise<void> {
  const before = await readProtocol(transaction);
  const after = update(before);
  await stageDifference(transaction, 'compounds', before.compounds, after.compounds);
  await stageDifference(transaction, 'schedules', before.schedules, after.schedules);
  await stageDifference(transaction, 'routines', before.routines, after.routines);
  await stageDifference(transaction, 'stacks', before.stacks, after.stacks);
}
