import {Card} from '@mantine/core';
import {IconCreditCard} from '@tabler/icons-react';
import type {Schemas} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {Page} from '../../components/Page.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
import {AccountCard} from './AccountCard.tsx';
import {AccountDialog} from './AccountDialog.tsx';
import {useProcessorAccounts} from './useProcessorAccounts.ts';

export default function ProcessorAccountsPage() {
  const accounts = useProcessorAccounts();
  const editor = useEditor<Schemas['ProcessorAccount']>();
  const addButton = <AddButton label="Add account" onClick={editor.openNew} />;

  return (
    <Page
      title="Processors"
      description="The accounts and card readers that take your events’ payments."
      actions={Boolean(accounts.data?.items.length) && addButton}>
      <QueryState query={accounts}>
        {({items}) =>
          items.length > 0 ? (
            items.map(account => (
              <AccountCard
                key={account.id}
                account={account}
                onEdit={() => editor.openItem(account)}
              />
            ))
          ) : (
            <Card>
              <EmptyState
                icon={IconCreditCard}
                title="No processor accounts yet"
                message="Connect Stripe, Square or PayPal, then pair your card readers."
                action={addButton}
              />
            </Card>
          )
        }
      </QueryState>
      {editor.isOpen && (
        <AccountDialog account={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
