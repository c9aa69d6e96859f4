import { useState, type ReactElement } from 'react';

import { assignColumn, findColumnField, listSampleValues } from '@/models/import/columns';
import { quoteCell } from '@/models/import/row-error';
import { FIELD_LABELS, IMPORT_FIELDS, type ImportField } from '@/models/import/sources';
import type { ColumnMapping, ImportTable } from '@/models/import/types';
import { formatCount, joinDetails } from '@/models/text';
import { Banner, ChipGroup, IconButton, ListGroup, ListRow } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';

const UNASSIGNED_LABEL = 'Not imported';
const FIELD_OPTIONS = [
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
  { value: null, label: UNASSIGNED_LABEL },
];

type Column = {
  index: number;
  title: string;
  example: string | undefined;
  field: ImportField | null;
};

type ImportFileCardProps = {
  fileName: string;
  table: ImportTable;
  columns: ColumnMapping;
  columnError: string | null;
  onColumnsChange: (columns: ColumnMapping) => void;
  onChooseFile: () => void;
};

/** Omits columns that have neither a header nor a value. */
function listColumns(table: ImportTable, mapping: ColumnMapping): Column[] {
  return table.headers.flatMap((header, index) => {
    const [value] = listSampleValues(table, index);
    if (!header && !value) return [];
    const title = header || `Column ${index + 1}`;
    return {
      index,
      title,
      example: value && quoteCell(value),
      field: findColumnField(mapping, index),
    };
  });
}

/** Names the file, and lets the user assign each of its columns to a field. */
export function ImportFileCard({
  fileName,
  table,
  columns,
  columnError,
  onColumnsChange,
  onChooseFile,
}: ImportFileCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allColumns = listColumns(table, columns);
  const unassignedTitles = allColumns
    .filter(({ field }) => field === null)
    .map(({ title }) => title);
  const showsColumns = isExpanded || columnError !== null;

  function editColumn(column: Column): void {
    setEditedColumn(column);
    setIsSheetOpen(true);
    setIsExpanded(true);
  }

  return (
    <>
      {columnError !== null && <Banner tone="warning" message={columnError} />}
      <ListGroup>
        <ListRow
          icon="file"
          title={fileName}
          subtitle={joinDetails(table.source.label, formatCount(table.rows.length, 'row'))}
          actions={<IconButton icon="swap" label="Choose another file" onPress={onChooseFile} />}
        />
        <ListRow
          icon="spreadsheet"
          title="Columns"
          subtitle={
            unassignedTitles.length > 0
              ? `${UNASSIGNED_LABEL}: ${unassignedTitles.join(', ')}`
              : 'All are assigned'
          }
          aria-expanded={showsColumns}
          onPress={() => setIsExpanded(!showsColumns)}
        />
        {showsColumns &&
          allColumns.map((column) => (
            <ListRow
              key={column.index}
              title={column.title}
              subtitle={column.example}
              value={column.field ? FIELD_LABELS[column.field] : UNASSIGNED_LABEL}
              onPress={() => editColumn(column)}
            />
          ))}
      </ListGroup>
      {editedColumn && (
        <Sheet
          isOpen={isSheetOpen}
          title={`What is in ${quoteCell(editedColumn.title)}?`}
          subtitle={editedColumn.example && `For example, ${editedColumn.example}`}
          onClose={() => setIsSheetOpen(false)}
        >
          <ChipGroup
            label="Column content"
            options={FIELD_OPTIONS}
            value={editedColumn.field}
            onChange={(field) => {
              onColumnsChange(assignColumn(columns, editedColumn.index, field));
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
