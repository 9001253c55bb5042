import {Card, Table, VisuallyHidden} from '@mantine/core';
import type {ReactNode} from 'react';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  align?: 'right';
  width?: number | string;
  /** For a column of buttons. Clicks in it do not reach `onRowClick`. */
  isActions?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string | number;
  /** Shown instead of the table when there are no rows. */
  empty: ReactNode;
  /** A shortcut for the mouse. The row also needs a link or button for the keyboard. */
  onRowClick?: (row: Row) => void;
  footer?: ReactNode;
  /** Below this width in pixels, the table scrolls sideways. */
  minWidth?: number;
  /** Spans the enclosing `Section` instead of drawing its own card. */
  isInSection?: boolean;
}

const SECTION_CARD_PROPS = {withBorder: false, radius: 0, m: '-lg', mt: '-xs'};

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  empty,
  onRowClick,
  footer,
  minWidth = 680,
  isInSection = false,
}: DataTableProps<Row>) {
  if (rows.length === 0) {
    return <Card>{empty}</Card>;
  }
  return (
    <Card padding={0} {...(isInSection && SECTION_CARD_PROPS)}>
      <Table.ScrollContainer minWidth={minWidth} type="native" pos="relative">
        <Table aria-label={label} highlightOnHover={Boolean(onRowClick)}>
          <Table.Thead>
            <Table.Tr>
              {columns.map(({header, align, width, isActions}) => (
                <Table.Th key={header} ta={align} w={isActions ? 1 : width}>
                  {isActions ? (
                    <VisuallyHidden>{header}</VisuallyHidden>
                  ) : (
                    header
                  )}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map(row => (
              <Table.Tr
                key={getRowKey(row)}
                style={onRowClick && {cursor: 'pointer'}}>
                {columns.map(({header, render, align, isActions}) => (
                  <Table.Td
                    key={header}
                    ta={align}
                    data-actions={isActions}
                    onClick={isActions ? undefined : () => onRowClick?.(row)}>
                    {render(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {footer}
    </Card>
  );
}
