import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** `generatedApi` injects the endpoints; each feature adds its cache tags and exports its hooks. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Membership',
    'Event',
    'TicketType',
    'Quote',
    'Reader',
    'Order',
    'Ticket',
    'Refund',
    'Voucher',
    'Summary',
  ],
  endpoints: () => ({}),
});
