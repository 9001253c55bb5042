import {Alert, Anchor, Badge} from '@mantine/core';
import {IconAlertTriangle, IconDiscount} from '@tabler/icons-react';
import {Link} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ItemMenu} from '../../components/ItemMenu.tsx';
import {Money} from '../../components/Money.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
import {useEvent} from '../../layout/scope.ts';
import {formatDateTime, formatNumber} from '../../utils/format.ts';
import {PromoCodeDialog} from './PromoCodeDialog.tsx';

type PromoCode = Schemas['PromoCodeSettings'];

function renderCode({code, kind, value}: PromoCode) {
  const discount = kind === 'percent' ? `${value}%` : <Money cents={value} />;
  return <PrimaryCell title={code} caption={<>{discount} off</>} />;
}

function renderStatus({isArchived, isExpired, usesLeft}: PromoCode) {
  if (isArchived) {
    return <Badge color="neutral">Archived</Badge>;
  }
  if (isExpired || usesLeft === 0) {
    return <Badge color="warning">{isExpired ? 'Expired' : 'Used up'}</Badge>;
  }
  return <Badge color="success">Active</Badge>;
}

export default function PromoCodesPage() {
  const {id: eventId, acceptPromos} = useEvent();
  const promoCodes = api.useQuery(
    'get',
    '/events/{eventId}/settings/promo-codes',
    {params: {path: {eventId}}},
  );
  const updateArchived = api.useMutation(
    'put',
    '/events/{eventId}/settings/promo-codes/{promoCodeId}/archive-state',
  );
  const deletePromoCode = api.useMutation(
    'delete',
    '/events/{eventId}/settings/promo-codes/{promoCodeId}',
  );
  const editor = useEditor<PromoCode>();

  function renderActions(promoCode: PromoCode) {
    const params = {path: {eventId, promoCodeId: promoCode.id}};
    return (
      <ItemMenu
        name={promoCode.code}
        onEdit={() => editor.openItem(promoCode)}
        archive={{
          isArchived: promoCode.isArchived,
          setArchived: isArchived =>
            updateArchived.mutateAsync({params, body: {isArchived}}),
        }}
        onDelete={
          promoCode.useCount > 0
            ? undefined
            : () => deletePromoCode.mutateAsync({params})
        }
      />
    );
  }

  const columns: Column<PromoCode>[] = [
    {header: 'Code', render: renderCode},
    {header: 'Status', render: renderStatus},
    {
      header: 'Expires',
      render: ({expiresAt}) =>
        expiresAt ? formatDateTime(expiresAt) : 'Never',
    },
    {
      header: 'Used',
      align: 'right',
      render: ({useCount}) => formatNumber(useCount),
    },
    {
      header: 'Uses left',
      align: 'right',
      render: ({usesLeft}) =>
        usesLeft === null ? 'Unlimited' : formatNumber(usesLeft),
    },
    {header: 'Actions', isActions: true, render: renderActions},
  ];
  const addButton = (
    <AddButton label="New promo code" onClick={editor.openNew} />
  );

  return (
    <Page
      title="Promo codes"
      description="A code reduces the subtotal, before fees and tax."
      actions={Boolean(promoCodes.data?.items.length) && addButton}>
      {!acceptPromos && (
        <Alert color="warning" icon={<IconAlertTriangle size={18} />}>
          This event doesn’t accept promo codes. Turn them on in{' '}
          <Anchor component={Link} to="../settings" inherit underline="always">
            Settings
          </Anchor>
          .
        </Alert>
      )}
      <QueryState query={promoCodes}>
        {({items}) => (
          <DataTable
            label="Promo codes"
            columns={columns}
            rows={items}
            getRowKey={({id}) => id}
            onRowClick={editor.openItem}
            empty={
              <EmptyState
                icon={IconDiscount}
                title="No promo codes yet"
                message="Create a code that staff can enter at checkout for a discount."
                action={addButton}
              />
            }
          />
        )}
      </QueryState>
      {editor.isOpen && (
        <PromoCodeDialog promoCode={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
