import type { DoseLog } from '@/models/doses/dose-log';
import type { LocalDate } from '@/models/time/local-date';
import { discardVial, vialSchema, type Vial } from '@/models/vials/vial';
import { drawFromVial } from '@/models/vials/vial-draw';

import type { CompoundTemplate } from './compound-templates';
import type { Random } from './random';

/**
 * Draws the compound's logs from successive vials, and returns those vials. A vial is replaced when
 * it cannot supply the next dose. Sets `vialId` and `drawnAmount` on `doseLogs` in place.
 */
export function assignVials(
  template: CompoundTemplate,
  doseLogs: DoseLog[],
  firstDate: LocalDate,
  random: Random,
): Vial[] {
  if (!template.vial) return [];

  function createVial(openedAt: LocalDate): Vial {
    return vialSchema.parse({
      ...template.vial,
      id: random.createId(),
      compoundId: template.id,
      remainingAmount: template.vial?.totalAmount,
      openedAt,
      status: 'active',
      isInUse: false,
    });
  }

  const vials: Vial[] = [];
  const compoundLogs = doseLogs.filter((log) => log.compoundId === template.id);
  let vial = createVial(firstDate);
  for (const [index, log] of compoundLogs.entries()) {
    const draw = drawFromVial(vial, log);
    vial = draw.vial;
    log.vialId = vial.id;
    log.drawnAmount = draw.drawnAmount;

    const nextLog = compoundLogs[index + 1] ?? log;
    if (vial.remainingAmount < nextLog.amount) {
      vials.push(vial.status === 'empty' ? vial : discardVial(vial));
      vial = createVial(nextLog.localDate);
    }
  }
  vials.push({ ...vial, isInUse: true });
  if (template.vial.hasSpare) vials.push(createVial(vial.openedAt));
  return vials;
}
