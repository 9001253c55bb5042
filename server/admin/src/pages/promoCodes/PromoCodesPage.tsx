import {Alert, Anchor, Badge} from '@mantine/core';
import {IconAlertTriangle, IconDiscount} from '@tabler/icons-react';
import {Link} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import {CatalogPage} from '../../components/CatalogPage.tsx';
import type {Column} from '../../components/DataTable.tsx';
import type {ItemActions} from '../../components/ItemMenu.tsx';
import {Money} from '../../components/Money.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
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

const COLUMNS: Column<PromoCode>[] = [
  {header: 'Code', render: renderCode},
  {header: 'Status', render: renderStatus},
  {
    header: 'Expires',
    render: ({expiresAt}) => (expiresAt ? formatDateTime(expiresAt) : 'Never'),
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
];

function PromosDisabledAlert() {
  return (
    <Alert color="warning" icon={<IconAlertTriangle size={18} />}>
      This event doesn’t accept promo codes. Turn them on in{' '}
      <Anchor component={Link} to="../settings" inherit underline="always">
        Settings
      </Anchor>
      .
    </Alert>
  );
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

  function getActions(promoCode: PromoCode): ItemActions {
    const params = {path: {eventId, promoCodeId: promoCode.id}};
    return {
      name: promoCode.code,
      archive: {
        isArchived: promoCode.isArchived,
        setArchived: isArchived =>
          updateArchived.mutateAsync({params, body: {isArchived}}),
      },
      onDelete:
        promoCode.useCount > 0
          ? undefined
          : () => deletePromoCode.mutateAsync({params}),
    };
  }

  return (
    <CatalogPage
      title="Promo codes"
      description="A code reduces the subtotal, before fees and tax."
      notice={!acceptPromos && <PromosDisabledAlert />}
      addLabel="New promo code"
      empty={{
        icon: IconDiscount,
        title: 'No promo codes yet',
        message:
          'Create a code that staff can enter at checkout for a discount.',
      }}
      query={promoCodes}
      columns={COLUMNS}
      getActions={getActions}
      renderDialog={(promoCode, onClose) => (
        <PromoCodeDialog promoCode={promoCode} onClose={onClose} />
      )}
    />
  );
}
