import type { ReactElement } from 'react';

import { EmptyState, ListGroup, ListRow } from '@/ui/components/base';

export function ImportIntro(): ReactElement {
  return (
    <>
      <EmptyState
        compact
        illustration="data"
        title="Bring your history along"
        message="You’ll see every row before anything is added, and you can undo it."
      />
      <ListGroup>
        <ListRow
          icon="spreadsheet"
          title="Your own spreadsheet"
          subtitle="One dose per row, with a date, a compound and an amount. Save it as CSV UTF-8."
        />
        <ListRow
          icon="device"
          title="Shotsy or MedTimer"
          subtitle="Use the app’s CSV export. Shotsy’s weights come in too."
        />
        <ListRow
          icon="export"
          title="Ebbline"
          subtitle="A file from “Export doses”. Doses you already have are left out."
        />
      </ListGroup>
    </>
  );
}
