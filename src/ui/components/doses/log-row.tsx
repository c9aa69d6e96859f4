import type { ReactElement } from 'react';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { DoseLog } from '@/models/doses/dose-log';
import { formatLogTime } from '@/models/doses/format-dose';
import type { Compound } from '@/models/protocol/compound';
import { getSiteLabel } from '@/models/sites/site';
import { capitalizeText, joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { CompoundMark, ListRow } from '@/ui/components/base';

type LogRowProps = {
  log: DoseLog;
  compound: Compound;
  today: LocalDate;
  /** Leads with the compound, for a list that mixes compounds. Otherwise the time leads. */
  showCompound?: boolean;
  showSite?: boolean;
  onPress: (log: DoseLog) => void;
};

export function LogRow({
  log,
  compound,
  today,
  showCompound = false,
  showSite = true,
  onPress,
}: LogRowProps): ReactElement {
  const time = capitalizeText(formatLogTime(log, today));
  return (
    <ListRow
      leading={
        showCompound ? <CompoundMark color={compound.color} route={compound.route} /> : undefined
      }
      title={showCompound ? compound.name : time}
      subtitle={joinDetails(
        showCompound && time,
        showSite && log.siteId && getSiteLabel(log.siteId),
        log.note,
      )}
      value={formatQuantity(log.amount, compound.doseUnit)}
      onPress={() => onPress(log)}
    />
  );
}
