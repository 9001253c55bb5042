import {Alert, Button, Card, Stepper} from '@mantine/core';
import {IconAlertTriangle, IconCircleCheck} from '@tabler/icons-react';
import {useState} from 'react';
import {Link, useNavigate, useParams} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import {queryClient} from '../../api/queryClient.ts';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Money} from '../../components/Money.tsx';
import {Page} from '../../components/Page.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {formatCount} from '../../utils/format.ts';
import {notifyError} from '../../utils/notify.tsx';
import {ColumnsStep} from './ColumnsStep.tsx';
import {ImportProgress} from './ImportProgress.tsx';
import {PreviewStep} from './PreviewStep.tsx';

type Import = Schemas['Import'];

const POLL_INTERVAL_MS = 500;

const STEP_INDEXES: Record<Schemas['ImportStatus'], number> = {
  uploaded: 1,
  validating: 2,
  previewed: 2,
  committing: 3,
  committed: 4,
};

const FAILURE_MESSAGES: Record<Schemas['ImportFailureCode'], string> = {
  insufficient_stock: 'The stock ran out while the file was being imported.',
  event_changed:
    'The event changed after the preview, and some rows now have errors.',
  interrupted: 'The server was interrupted. Try again.',
};

const isRunning = (state?: Import) =>
  state?.status === 'validating' || state?.status === 'committing';

function ImportResult({summary}: {summary: Schemas['ImportSummary']}) {
  return (
    <Card>
      <EmptyState
        icon={IconCircleCheck}
        tone="success"
        title={`${formatCount(summary.ticketCount, 'ticket')} imported`}
        message={
          <>
            {formatCount(summary.orderCount, 'order')} for{' '}
            <Money cents={summary.totalCents} />. Staff can now look them up and
            scan their barcodes.
          </>
        }
        action={
          <Button component={Link} to="../orders?channel=online">
            View online orders
          </Button>
        }
      />
    </Card>
  );
}

function renderStep(
  state: Import,
  isEditingColumns: boolean,
  onChangeColumns: () => void,
) {
  const {status, summary} = state;
  if (isRunning(state)) {
    return <ImportProgress {...state} />;
  }
  if (!summary || status === 'uploaded' || isEditingColumns) {
    return <ColumnsStep {...state} />;
  }
  return status === 'committed' ? (
    <ImportResult summary={summary} />
  ) : (
    <PreviewStep
      state={state}
      summary={summary}
      onChangeColumns={onChangeColumns}
    />
  );
}

function ImportSteps({state}: {state: Import}) {
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  return (
    <>
      <Stepper
        size="xs"
        maw={640}
        style={{'--stepper-outline-color': 'var(--foyer-border)'}}
        allowNextStepsSelect={false}
        active={isEditingColumns ? 1 : STEP_INDEXES[state.status]}>
        {['Upload', 'Columns', 'Preview', 'Import'].map(label => (
          <Stepper.Step key={label} label={label} />
        ))}
      </Stepper>
      {state.failureCode && (
        <Alert
          color="warning"
          title="Nothing was imported"
          icon={<IconAlertTriangle size={18} />}>
          {FAILURE_MESSAGES[state.failureCode]}
        </Alert>
      )}
      {renderStep(state, isEditingColumns, () => setIsEditingColumns(true))}
    </>
  );
}

export default function ImportPage() {
  const {importId = ''} = useParams();
  const navigate = useNavigate();
  const params = {path: {importId}};
  const query = api.useQuery(
    'get',
    '/imports/{importId}',
    {params},
    {
      refetchInterval: ({state}) => isRunning(state.data) && POLL_INTERVAL_MS,
    },
  );
  const discard = api.useMutation('delete', '/imports/{importId}', {
    // Refetching this page's queries would only report that the import is gone.
    meta: {isReadOnly: true},
    onError: notifyError,
    onSuccess() {
      queryClient.removeQueries({
        queryKey: ['get', '/events/{eventId}/imports'],
      });
      navigate('../imports', {replace: true});
    },
  });
  const state = query.data;
  const canDiscard =
    state?.status === 'uploaded' || state?.status === 'previewed';

  return (
    <Page
      title="Import"
      description={
        state && `${state.fileName} · ${formatCount(state.rowCount, 'row')}`
      }
      actions={
        canDiscard && (
          <Button
            variant="default"
            loading={discard.isPending}
            onClick={() => discard.mutate({params})}>
            Choose another file
          </Button>
        )
      }>
      <QueryState query={query}>
        {data => (
          <>
            <ErrorAlert error={query.error} />
            <ImportSteps key={data.status} state={data} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
