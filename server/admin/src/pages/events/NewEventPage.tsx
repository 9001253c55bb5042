import {Card} from '@mantine/core';
import {IconCreditCard} from '@tabler/icons-react';
import {useNavigate} from 'react-router';
import {api} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {Page} from '../../components/Page.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
import {getEventPath, useOrganization} from '../../layout/scope.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {AccountDialog} from '../processorAccounts/AccountDialog.tsx';
import {useProcessorAccounts} from '../processorAccounts/useProcessorAccounts.ts';
import {EventForm} from './EventForm.tsx';
import {createDefaultValues} from './eventFormValues.ts';

export default function NewEventPage() {
  const {organizationId} = useOrganization();
  const navigate = useNavigate();
  const accounts = useProcessorAccounts();
  const accountEditor = useEditor();
  const createEvent = api.useMutation(
    'post',
    '/organizations/{organizationId}/settings/events',
  );

  return (
    <Page title="New event">
      <QueryState query={accounts}>
        {({items}) =>
          items[0] ? (
            <EventForm
              isNew
              initialValues={createDefaultValues(items[0].id)}
              accounts={items}
              onSave={body =>
                createEvent.mutateAsync({
                  params: {path: {organizationId}},
                  body,
                })
              }
              onSaved={({id}) => {
                notifySuccess('Event created');
                navigate(getEventPath(organizationId, id, 'ticket-types'));
              }}
            />
          ) : (
            <Card>
              <EmptyState
                icon={IconCreditCard}
                title="First, connect a processor"
                message="Each event takes cards through your Stripe, Square or PayPal account."
                action={
                  <AddButton
                    label="Add account"
                    onClick={accountEditor.openNew}
                  />
                }
              />
            </Card>
          )
        }
      </QueryState>
      {accountEditor.isOpen && <AccountDialog onClose={accountEditor.close} />}
    </Page>
  );
}
