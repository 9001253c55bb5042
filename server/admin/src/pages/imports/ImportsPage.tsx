import {Title} from '@mantine/core';
import {useNavigate} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import type {Column} from '../../components/DataTable.tsx';
import {Page} from '../../components/Page.tsx';
import {PagedTable, PAGING_OPTIONS} from '../../components/PagedTable.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {RowLink} from '../../components/RowLink.tsx';
import {StatusBadge, type StatusStyle} from '../../components/StatusBadge.tsx';
import {useEvent} from '../../layout/scope.ts';
import {formatCount, formatDateTime, formatNumber} from '../../utils/format.ts';
import {UploadCard} from './UploadCard.tsx';

const STATUSES: Record<Schemas['ImportStatus'], StatusStyle> = {
  uploaded: {label: 'Not imported yet', tone: 'warning'},
  validating: {label: 'Checking', tone: 'accent'},
  previewed: {label: 'Not imported yet', tone: 'warning'},
  committing: {label: 'Importing', tone: 'accent'},
  committed: {label: 'Imported', tone: 'success'},
};

const COLUMNS: Column<Schemas['ImportListItem']>[] = [
  {
    header: 'File',
    width: '30%',
    render: ({id, fileName, rowCount}) => (
      <PrimaryCell
        title={<RowLink to={id}>{fileName}</RowLink>}
        caption={formatCount(rowCount, 'row')}
      />
    ),
  },
  {
    header: 'Status',
    render: ({status}) => <StatusBadge {...STATUSES[status]} />,
  },
  {header: 'Uploaded', render: ({createdAt}) => formatDateTime(createdAt)},
  {header: 'By', render: ({createdBy}) => createdBy},
  {
    header: 'Tickets added',
    align: 'right',
    render: ({status, summary}) =>
      status === 'committed' && summary && formatNumber(summary.ticketCount),
  },
];

export default function ImportsPage() {
  const event = useEvent();
  const navigate = useNavigate();
  const query = api.useInfiniteQuery(
    'get',
    '/events/{eventId}/imports',
    {params: {path: {eventId: event.id}}},
    PAGING_OPTIONS,
  );
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  return (
    <Page
      title="Import"
      description="Add tickets sold online, so that staff can look them up and scan their barcodes.">
      <UploadCard />
      {!isEmpty && (
        <>
          <Title order={2}>Earlier files</Title>
          <PagedTable
            label="Imports"
            query={query}
            columns={COLUMNS}
            minWidth={860}
            getRowKey={item => item.id}
            onRowClick={item => navigate(item.id)}
            empty={null}
          />
        </>
      )}
    </Page>
  );
}
