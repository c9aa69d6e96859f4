import { UserFacingError } from '@/models/errors';
import type { Vial } from '@/models/vials/vial';

import type { StoreReader } from '../engine/store-reader';
import { CURRENT_VIALS_PARTITION } from '../engine/tables';
import type { Transaction } from '../engine/transaction';

/** Reads the vials in use and the spares, of all compounds. */
export function readCurrentVials(reader: StoreReader): Promise<Vial[]> {
  return reader.readRecords('vials', ({ name }) => name === CURRENT_VIALS_PARTITION);
}

export async function readVial(reader: StoreReader, vialId: string): Promise<Vial> {
  // In reverse name order, the current vials come first and the finished ones follow, newest first.
  for (const partition of [...(await reader.listPartitions('vials'))].reverse()) {
    const vial = (await reader.readPartition('vials', partition)).find(({ id }) => id === vialId);
    if (vial) return vial;
  }
  throw new UserFacingError('This vial no longer exists.');
}

/** Stages `vial`. If it is in use, the compound's other vial in use is released. */
async function stageVial(transaction: Transaction, vial: Vial, storedVial?: Vial): Promise<void> {
  const releasedVials = (await readCurrentVials(transaction)).filter(
    (other) =>
      vial.isInUse && other.isInUse && other.compoundId === vial.compoundId && other.id !== vial.id,
  );
  await transaction.changeRecords('vials', {
    remove: storedVial ? [storedVial, ...releasedVials] : releasedVials,
    put: [vial, ...releasedVials.map((other) => ({ ...other, isInUse: false }))],
  });
}

export function addVial(transaction: Transaction, vial: Vial): Promise<void> {
  return stageVial(transaction, vial);
}

/** Applies `update` to the vial as it is stored now, so that no concurrent draw is lost. */
export async function updateVial(
  transaction: Transaction,
  vialId: string,
  update: (vial: Vial) => Vial,
): Promise<void> {
  const storedVial = await readVial(transaction, vialId);
  await stageVial(transaction, update(storedVial), storedVial);
}
