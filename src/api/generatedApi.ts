import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({url: `/ready`}),
    }),
    requestSignInCode: build.mutation<
      RequestSignInCodeApiResponse,
      RequestSignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/sign-in-codes`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/sign-in`,
        method: 'POST',
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/auth/sign-out`, method: 'POST'}),
    }),
    getCurrentUser: build.query<
      GetCurrentUserApiResponse,
      GetCurrentUserApiArg
    >({
      query: () => ({url: `/auth/user`}),
    }),
    listMemberships: build.query<
      ListMembershipsApiResponse,
      ListMembershipsApiArg
    >({
      query: () => ({url: `/memberships`}),
    }),
    listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
      query: queryArg => ({
        url: `/organizations/${encodeURIComponent(String(queryArg.organizationId))}/events`,
      }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
      }),
    }),
    listTicketTypes: build.query<
      ListTicketTypesApiResponse,
      ListTicketTypesApiArg
    >({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/ticket-types`,
      }),
    }),
    listGuests: build.query<ListGuestsApiResponse, ListGuestsApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/guests`,
      }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/sessions`,
      }),
    }),
    getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/quotes`,
        method: 'POST',
        body: queryArg.quoteRequest,
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/orders`,
        method: 'POST',
        body: queryArg.orderRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    searchOrders: build.query<SearchOrdersApiResponse, SearchOrdersApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/orders`,
        params: {
          query: queryArg.query,
          status: queryArg.status,
          channel: queryArg.channel,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
      }),
    }),
    listOrderHistory: build.query<
      ListOrderHistoryApiResponse,
      ListOrderHistoryApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/history`,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    sendReceiptEmail: build.mutation<
      SendReceiptEmailApiResponse,
      SendReceiptEmailApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipt-emails`,
        method: 'POST',
        body: queryArg.emailRequest,
      }),
    }),
    sendWaiverEmail: build.mutation<
      SendWaiverEmailApiResponse,
      SendWaiverEmailApiArg
    >({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/waiver-emails`,
        method: 'POST',
        body: queryArg.emailRequest,
      }),
    }),
    listReaders: build.query<ListReadersApiResponse, ListReadersApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/readers`,
      }),
    }),
    selectReader: build.mutation<SelectReaderApiResponse, SelectReaderApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/selected-reader`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    createPaymentIntent: build.mutation<
      CreatePaymentIntentApiResponse,
      CreatePaymentIntentApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/payment-intents`,
        method: 'POST',
        body: queryArg.paymentIntentRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getPaymentIntent: build.query<
      GetPaymentIntentApiResponse,
      GetPaymentIntentApiArg
    >({
      query: queryArg => ({
        url: `/payment-intents/${encodeURIComponent(String(queryArg.paymentId))}`,
      }),
    }),
    confirmPaymentIntent: build.mutation<
      ConfirmPaymentIntentApiResponse,
      ConfirmPaymentIntentApiArg
    >({
      query: queryArg => ({
        url: `/payment-intents/${encodeURIComponent(String(queryArg.paymentId))}/confirm`,
        method: 'POST',
        body: queryArg.confirmationRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    cancelPaymentIntent: build.mutation<
      CancelPaymentIntentApiResponse,
      CancelPaymentIntentApiArg
    >({
      query: queryArg => ({
        url: `/payment-intents/${encodeURIComponent(String(queryArg.paymentId))}/cancel`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    checkInTicket: build.mutation<
      CheckInTicketApiResponse,
      CheckInTicketApiArg
    >({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/check-ins`,
        method: 'POST',
        body: queryArg.checkInRequest,
      }),
    }),
    getCheckInCounts: build.query<
      GetCheckInCountsApiResponse,
      GetCheckInCountsApiArg
    >({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/check-in-counts`,
      }),
    }),
    undoCheckIn: build.mutation<UndoCheckInApiResponse, UndoCheckInApiArg>({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/check-in`,
        method: 'DELETE',
      }),
    }),
    searchTickets: build.query<SearchTicketsApiResponse, SearchTicketsApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/tickets`,
        params: {
          query: queryArg.query,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getVoucher: build.query<GetVoucherApiResponse, GetVoucherApiArg>({
      query: queryArg => ({
        url: `/organizations/${encodeURIComponent(String(queryArg.organizationId))}/vouchers`,
        params: {
          code: queryArg.code,
          eventId: queryArg.eventId,
        },
      }),
    }),
    getOrderRefunds: build.query<
      GetOrderRefundsApiResponse,
      GetOrderRefundsApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refunds`,
      }),
    }),
    createRefund: build.mutation<CreateRefundApiResponse, CreateRefundApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refunds`,
        method: 'POST',
        body: queryArg.refundRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getRefundQuote: build.query<
      GetRefundQuoteApiResponse,
      GetRefundQuoteApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refund-quotes`,
        method: 'POST',
        body: queryArg.refundQuoteRequest,
      }),
    }),
    getRefund: build.query<GetRefundApiResponse, GetRefundApiArg>({
      query: queryArg => ({
        url: `/refunds/${encodeURIComponent(String(queryArg.refundId))}`,
      }),
    }),
    sendVoucherEmail: build.mutation<
      SendVoucherEmailApiResponse,
      SendVoucherEmailApiArg
    >({
      query: queryArg => ({
        url: `/refunds/${encodeURIComponent(String(queryArg.refundId))}/voucher-emails`,
        method: 'POST',
        body: queryArg.emailRequest,
      }),
    }),
    listRefunds: build.query<ListRefundsApiResponse, ListRefundsApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/refunds`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getApprovalCount: build.query<
      GetApprovalCountApiResponse,
      GetApprovalCountApiArg
    >({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/approval-count`,
      }),
    }),
    approveRefund: build.mutation<
      ApproveRefundApiResponse,
      ApproveRefundApiArg
    >({
      query: queryArg => ({
        url: `/refunds/${encodeURIComponent(String(queryArg.refundId))}/approve`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    denyRefund: build.mutation<DenyRefundApiResponse, DenyRefundApiArg>({
      query: queryArg => ({
        url: `/refunds/${encodeURIComponent(String(queryArg.refundId))}/deny`,
        method: 'POST',
        body: queryArg.denialRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    retryRefund: build.mutation<RetryRefundApiResponse, RetryRefundApiArg>({
      query: queryArg => ({
        url: `/refunds/${encodeURIComponent(String(queryArg.refundId))}/retry`,
        method: 'POST',
        body: queryArg.refundRetryRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getExchangeQuote: build.query<
      GetExchangeQuoteApiResponse,
      GetExchangeQuoteApiArg
    >({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/exchange-quotes`,
        method: 'POST',
        body: queryArg.exchangeQuoteRequest,
      }),
    }),
    createExchange: build.mutation<
      CreateExchangeApiResponse,
      CreateExchangeApiArg
    >({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/exchanges`,
        method: 'POST',
        body: queryArg.exchangeRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    listOrderExchanges: build.query<
      ListOrderExchangesApiResponse,
      ListOrderExchangesApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/exchanges`,
      }),
    }),
    getExchange: build.query<GetExchangeApiResponse, GetExchangeApiArg>({
      query: queryArg => ({
        url: `/exchanges/${encodeURIComponent(String(queryArg.exchangeId))}`,
      }),
    }),
    cancelExchange: build.mutation<
      CancelExchangeApiResponse,
      CancelExchangeApiArg
    >({
      query: queryArg => ({
        url: `/exchanges/${encodeURIComponent(String(queryArg.exchangeId))}/cancel`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getSummary: build.query<GetSummaryApiResponse, GetSummaryApiArg>({
      query: queryArg => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/summary`,
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetHealthApiResponse = /** status 200 Default Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Default Response */ Health;
export type GetReadinessApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type SignInApiResponse = /** status 200 Default Response */ {
  token: string;
};
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 Default Response */ User;
export type GetCurrentUserApiArg = void;
export type ListMembershipsApiResponse = /** status 200 Default Response */ {
  items: Membership[];
  nextCursor: string | null;
};
export type ListMembershipsApiArg = void;
export type ListEventsApiResponse = /** status 200 Default Response */ {
  items: EventListItem[];
  nextCursor: string | null;
};
export type ListEventsApiArg = {
  organizationId: string;
};
export type GetEventApiResponse = /** status 200 Default Response */ Event;
export type GetEventApiArg = {
  eventId: string;
};
export type ListTicketTypesApiResponse = /** status 200 Default Response */ {
  items: TicketType[];
  nextCursor: string | null;
};
export type ListTicketTypesApiArg = {
  eventId: string;
};
export type ListGuestsApiResponse = /** status 200 Default Response */ {
  items: Guest[];
  nextCursor: string | null;
};
export type ListGuestsApiArg = {
  eventId: string;
};
export type ListSessionsApiResponse = /** status 200 Default Response */ {
  items: Session[];
  nextCursor: string | null;
};
export type ListSessionsApiArg = {
  eventId: string;
};
export type GetQuoteApiResponse = /** status 200 Default Response */ Quote;
export type GetQuoteApiArg = {
  eventId: string;
  quoteRequest: QuoteRequest;
};
export type CreateOrderApiResponse = /** status 201 Default Response */ Order;
export type CreateOrderApiArg = {
  eventId: string;
  'idempotency-key': string;
  orderRequest: OrderRequest;
};
export type SearchOrdersApiResponse = /** status 200 Default Response */ {
  items: OrderListItem[];
  nextCursor: string | null;
};
export type SearchOrdersApiArg = {
  query?: string;
  status?: OrderStatus;
  channel?: OrderChannel;
  cursor?: string;
  eventId: string;
};
export type GetOrderApiResponse = /** status 200 Default Response */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type ListOrderHistoryApiResponse = /** status 200 Default Response */ {
  items: HistoryEntry[];
  nextCursor: string | null;
};
export type ListOrderHistoryApiArg = {
  orderId: string;
};
export type CancelOrderApiResponse = /** status 200 Default Response */ Order;
export type CancelOrderApiArg = {
  orderId: string;
  'idempotency-key': string;
};
export type SendReceiptEmailApiResponse =
  /** status 200 Default Response */ QueuedEmail;
export type SendReceiptEmailApiArg = {
  orderId: string;
  emailRequest: EmailRequest;
};
export type SendWaiverEmailApiResponse =
  /** status 200 Default Response */ QueuedEmail;
export type SendWaiverEmailApiArg = {
  ticketId: string;
  emailRequest: EmailRequest;
};
export type ListReadersApiResponse = /** status 200 Default Response */ {
  items: Reader[];
  nextCursor: string | null;
};
export type ListReadersApiArg = {
  eventId: string;
};
export type SelectReaderApiResponse = unknown;
export type SelectReaderApiArg = {
  eventId: string;
  body: {
    readerId: string;
  };
};
export type CreatePaymentIntentApiResponse =
  /** status 201 Default Response */ PaymentIntent;
export type CreatePaymentIntentApiArg = {
  orderId: string;
  'idempotency-key': string;
  paymentIntentRequest: PaymentIntentRequest;
};
export type GetPaymentIntentApiResponse =
  /** status 200 Default Response */ PaymentIntent;
export type GetPaymentIntentApiArg = {
  paymentId: string;
};
export type ConfirmPaymentIntentApiResponse =
  /** status 200 Default Response */ PaymentIntent;
export type ConfirmPaymentIntentApiArg = {
  paymentId: string;
  'idempotency-key': string;
  confirmationRequest: ConfirmationRequest;
};
export type CancelPaymentIntentApiResponse =
  /** status 200 Default Response */ PaymentIntent;
export type CancelPaymentIntentApiArg = {
  paymentId: string;
  'idempotency-key': string;
};
export type CheckInTicketApiResponse =
  /** status 200 Default Response */ CheckIn;
export type CheckInTicketApiArg = {
  eventId: string;
  checkInRequest: CheckInRequest;
};
export type GetCheckInCountsApiResponse =
  /** status 200 Default Response */ CheckInCounts;
export type GetCheckInCountsApiArg = {
  eventId: string;
};
export type UndoCheckInApiResponse = unknown;
export type UndoCheckInApiArg = {
  ticketId: string;
};
export type SearchTicketsApiResponse = /** status 200 Default Response */ {
  items: TicketListItem[];
  nextCursor: string | null;
};
export type SearchTicketsApiArg = {
  query: string;
  cursor?: string;
  eventId: string;
};
export type GetVoucherApiResponse = /** status 200 Default Response */ Voucher;
export type GetVoucherApiArg = {
  code: string;
  eventId?: string;
  organizationId: string;
};
export type GetOrderRefundsApiResponse =
  /** status 200 Default Response */ OrderRefunds;
export type GetOrderRefundsApiArg = {
  orderId: string;
};
export type CreateRefundApiResponse = /** status 201 Default Response */ Refund;
export type CreateRefundApiArg = {
  orderId: string;
  'idempotency-key': string;
  refundRequest: RefundRequest;
};
export type GetRefundQuoteApiResponse =
  /** status 200 Default Response */ RefundQuote;
export type GetRefundQuoteApiArg = {
  orderId: string;
  refundQuoteRequest: RefundQuoteRequest;
};
export type GetRefundApiResponse = /** status 200 Default Response */ Refund;
export type GetRefundApiArg = {
  refundId: string;
};
export type SendVoucherEmailApiResponse =
  /** status 200 Default Response */ QueuedEmail;
export type SendVoucherEmailApiArg = {
  refundId: string;
  emailRequest: EmailRequest;
};
export type ListRefundsApiResponse = /** status 200 Default Response */ {
  items: Refund[];
  nextCursor: string | null;
};
export type ListRefundsApiArg = {
  status?: RefundStatus;
  cursor?: string;
  eventId: string;
};
export type GetApprovalCountApiResponse =
  /** status 200 Default Response */ ApprovalCount;
export type GetApprovalCountApiArg = {
  eventId: string;
};
export type ApproveRefundApiResponse =
  /** status 200 Default Response */ Refund;
export type ApproveRefundApiArg = {
  refundId: string;
  'idempotency-key': string;
};
export type DenyRefundApiResponse = /** status 200 Default Response */ Refund;
export type DenyRefundApiArg = {
  refundId: string;
  'idempotency-key': string;
  denialRequest: DenialRequest;
};
export type RetryRefundApiResponse = /** status 200 Default Response */ Refund;
export type RetryRefundApiArg = {
  refundId: string;
  'idempotency-key': string;
  refundRetryRequest: RefundRetryRequest;
};
export type GetExchangeQuoteApiResponse =
  /** status 200 Default Response */ ExchangeQuote;
export type GetExchangeQuoteApiArg = {
  ticketId: string;
  exchangeQuoteRequest: ExchangeQuoteRequest;
};
export type CreateExchangeApiResponse =
  /** status 201 Default Response */ Exchange;
export type CreateExchangeApiArg = {
  ticketId: string;
  'idempotency-key': string;
  exchangeRequest: ExchangeRequest;
};
export type ListOrderExchangesApiResponse = /** status 200 Default Response */ {
  items: Exchange[];
  nextCursor: string | null;
};
export type ListOrderExchangesApiArg = {
  orderId: string;
};
export type GetExchangeApiResponse =
  /** status 200 Default Response */ Exchange;
export type GetExchangeApiArg = {
  exchangeId: string;
};
export type CancelExchangeApiResponse =
  /** status 200 Default Response */ Exchange;
export type CancelExchangeApiArg = {
  exchangeId: string;
  'idempotency-key': string;
};
export type GetSummaryApiResponse = /** status 200 Default Response */ Summary;
export type GetSummaryApiArg = {
  eventId: string;
};
export type Health = {
  status: 'ok';
};
export type ProblemCode =
  | 'invalid_request'
  | 'unauthenticated'
  | 'sign_in_failed'
  | 'not_permitted'
  | 'organization_suspended'
  | 'not_found'
  | 'voucher_not_found'
  | 'event_archived'
  | 'exchange_pending'
  | 'import_locked'
  | 'import_not_valid'
  | 'insufficient_stock'
  | 'later_refunds_unconfirmed'
  | 'nothing_to_refund'
  | 'ticket_type_unavailable'
  | 'total_changed'
  | 'order_already_paid'
  | 'order_expired'
  | 'order_not_paid'
  | 'payment_in_progress'
  | 'payment_not_confirmable'
  | 'reader_busy'
  | 'refund_already_decided'
  | 'refund_limit_exceeded'
  | 'refund_pending'
  | 'ticket_not_checked_in'
  | 'ticket_not_valid'
  | 'voucher_depleted'
  | 'voucher_void'
  | 'import_too_large'
  | 'already_exists'
  | 'in_use'
  | 'last_full_admin'
  | 'stock_below_sold'
  | 'request_too_large'
  | 'unsupported_media_type'
  | 'amount_below_minimum'
  | 'amount_too_large'
  | 'email_required'
  | 'holder_required'
  | 'idempotency_key_reused'
  | 'import_file_invalid'
  | 'promo_expired'
  | 'promo_not_accepted'
  | 'promo_unknown'
  | 'promo_used_up'
  | 'reader_required'
  | 'waiver_not_required'
  | 'connection_failed'
  | 'ends_before_start'
  | 'nonexistent_time'
  | 'pairing_failed'
  | 'verification_failed'
  | 'too_many_attempts'
  | 'internal_error'
  | 'processor_unavailable'
  | 'service_unavailable';
export type Problem = {
  title: string;
  status: number;
  code: ProblemCode;
  detail: string;
  /** Path of the input, such as lines.0.quantity. */
  field?: string;
  ticketTypeId?: string;
  remainingCount?: number;
  totalCents?: number;
  limitCents?: number;
  paymentId?: string;
  retryAfterSeconds?: number;
};
export type SignInRequest = {
  email: string;
  password?: string;
  signInCode?: string;
};
export type User = {
  id: string;
  email: string;
};
export type Role =
  'ticket_taker' | 'box_office' | 'supervisor' | 'operations' | 'full_admin';
export type Permission =
  | 'check_in'
  | 'sell'
  | 'request_refund'
  | 'exchange'
  | 'approve_refund'
  | 'undo_check_in'
  | 'view_reports'
  | 'manage_settings';
export type Membership = {
  organizationId: string;
  organizationName: string;
  currency: string;
  role: Role;
  permissions: Permission[];
};
export type EventListItem = {
  id: string;
  name: string;
  ticketTypeCount: number;
};
export type ProcessorName = 'stripe' | 'square' | 'paypal';
export type Event = {
  id: string;
  name: string;
  timezone: string;
  currentTime: string;
  currency: string;
  psp: ProcessorName;
  acceptPromos: boolean;
  refundNeedsApproval: boolean;
  autoCheckin: boolean;
  isArchived: boolean;
};
export type TicketType = {
  id: string;
  name: string;
  category: string;
  priceCents: number;
  /** Null: unlimited. */
  remainingCount: number | null;
  requiresHolder: boolean;
  hasWaiver: boolean;
};
export type Guest = {
  id: string;
  name: string;
  /** Absolute, or a path on the API's origin. */
  photoUrl: string | null;
  ticketTypeIds: string[];
};
export type Session = {
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
  ticketTypeIds: string[];
};
export type TaxMode = 'none' | 'inclusive' | 'additive';
export type PromoKind = 'percent' | 'fixed';
export type AppliedPromo = {
  code: string;
  kind: PromoKind;
  value: number;
};
export type Quote = {
  subtotalCents: number;
  discountCents: number;
  serviceFeeCents: number;
  processingFeeCents: number;
  feesCents: number;
  taxCents: number;
  totalCents: number;
  taxMode: TaxMode;
  /** 8.875% is 88750. */
  taxRatePpm: number;
  promo: AppliedPromo | null;
};
export type QuoteLine = {
  ticketTypeId: string;
  quantity: number;
};
export type QuoteRequest = {
  lines: QuoteLine[];
  promoCode?: string;
};
export type OrderStatus =
  'pending' | 'paid' | 'partially_refunded' | 'refunded' | 'failed';
export type OrderChannel = 'box_office' | 'online';
export type OrderLine = {
  ticketTypeId: string;
  ticketTypeName: string;
  quantity: number;
};
export type TicketStatus = 'valid' | 'checked_in' | 'refunded' | 'exchanged';
export type Ticket = {
  id: string;
  ticketTypeId: string;
  ticketTypeName: string;
  status: TicketStatus;
  holderName: string | null;
  holderEmail: string | null;
  hasWaiver: boolean;
  checkedInAt: string | null;
  checkedInBy: string | null;
  priceCents: number | null;
  allocatedTotalCents: number | null;
  qrToken: string | null;
};
export type PaymentMethod =
  'card_present' | 'manual_card' | 'voucher' | 'external';
export type PaymentStatus = 'pending' | 'succeeded' | 'failed';
export type PaymentFailureCode =
  | 'declined'
  | 'cancelled'
  | 'timed_out'
  | 'reader_busy'
  | 'reader_offline'
  | 'reader_not_found'
  | 'processor_unavailable'
  | 'processor_rejected';
export type Payment = {
  id: string;
  exchangeId: string | null;
  method: PaymentMethod;
  status: PaymentStatus;
  amountCents: number;
  readerId: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  voucherCode: string | null;
  failureCode: PaymentFailureCode | null;
  failureMessage: string | null;
  /** Charged after it had failed, and refunded automatically. */
  isLateCharge: boolean;
  createdAt: string;
};
export type OrderBilling = {
  totals: Quote;
  /** 0 unless pending. */
  amountDueCents: number;
  payments: Payment[];
};
export type Order = {
  id: string;
  eventId: string;
  number: string;
  status: OrderStatus;
  channel: OrderChannel;
  customerEmail: string | null;
  createdBy: string;
  createdAt: string;
  expiresAt: string | null;
  /** What was ordered at the box office, before any exchange. */
  lines: OrderLine[];
  /** Empty until paid. */
  tickets: Ticket[];
  billing: OrderBilling | null;
};
export type Holder = {
  name?: string;
  email?: string;
};
export type OrderLineRequest = {
  ticketTypeId: string;
  quantity: number;
  holders?: Holder[];
};
export type OrderRequest = {
  lines: OrderLineRequest[];
  promoCode?: string;
  customerEmail?: string;
  expectedTotalCents: number;
};
export type OrderListItem = {
  id: string;
  number: string;
  status: OrderStatus;
  channel: OrderChannel;
  customerEmail: string | null;
  firstHolderName: string | null;
  ticketCount: number;
  /** Null without the sell permission. */
  totalCents: number | null;
  createdAt: string;
};
export type AuditAction =
  | 'order_creation'
  | 'order_cancellation'
  | 'order_expiry'
  | 'sale'
  | 'payment_intent'
  | 'payment_confirmation'
  | 'payment_cancellation'
  | 'payment_success'
  | 'payment_failure'
  | 'late_charge'
  | 'checkin'
  | 'checkin_undo'
  | 'refund_request'
  | 'refund_approval'
  | 'refund_denial'
  | 'refund_retry'
  | 'refund_pending'
  | 'refund'
  | 'refund_failure'
  | 'exchange_request'
  | 'exchange_cancellation'
  | 'exchange_expiry'
  | 'exchange'
  | 'email_request'
  | 'voucher_void'
  | 'settings_change'
  | 'import';
export type HistoryEntry = {
  id: number;
  action: AuditAction;
  operatorEmail: string;
  createdAt: string;
  amountCents: number | null;
  ticketId: string | null;
  ticketCount: number | null;
  note: string | null;
};
export type QueuedEmail = {
  /** The recipient. */
  email: string;
};
export type EmailRequest = {
  email?: string;
};
export type ReaderStatus = 'online' | 'offline' | 'unknown';
export type Reader = {
  id: string;
  label: string;
  status: ReaderStatus;
  isSelected: boolean;
};
export type PayableStatus = 'pending' | 'paid' | 'failed';
export type Payable = {
  status: PayableStatus;
  amountDueCents: number;
  expiresAt: string | null;
};
export type PaymentIntent = {
  id: string;
  exchangeId: string | null;
  method: PaymentMethod;
  status: PaymentStatus;
  amountCents: number;
  readerId: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  voucherCode: string | null;
  failureCode: PaymentFailureCode | null;
  failureMessage: string | null;
  /** Charged after it had failed, and refunded automatically. */
  isLateCharge: boolean;
  createdAt: string;
  orderId: string;
  /** Set while manual entry awaits its card. */
  cardFormUrl: string | null;
  isCancelRequested: boolean;
  /** Pending with an unknown outcome. Keep polling. */
  isProcessorUnreachable: boolean;
  payable: Payable;
};
export type CounterMethod = 'card_present' | 'manual_card' | 'voucher';
export type PaymentIntentRequest = {
  method: CounterMethod;
  readerId?: string;
  voucherCode?: string;
  exchangeId?: string;
};
export type ConfirmationRequest = {
  /** The processor's single-use token. The pattern refuses card numbers. */
  cardToken: string;
};
export type CheckInResult =
  | 'valid'
  | 'already_checked_in'
  | 'refunded'
  | 'exchanged'
  | 'wrong_event'
  | 'not_found';
export type ScannedTicket = {
  id: string;
  orderId: string;
  eventName: string;
  ticketTypeName: string;
  holderName: string | null;
};
export type CheckIn = {
  result: CheckInResult;
  checkedInAt: string | null;
  checkedInBy: string | null;
  ticket: ScannedTicket | null;
};
export type CheckInRequest = {
  /** Unique per physical scan. A repeat gets the first result. */
  scanId: string;
  qrToken?: string;
  ticketId?: string;
};
export type CheckInCounts = {
  /** Valid and checked-in tickets. */
  ticketCount: number;
  checkedInCount: number;
};
export type TicketListItem = {
  id: string;
  orderId: string;
  orderNumber: string;
  customerEmail: string | null;
  ticketTypeName: string;
  holderName: string | null;
  status: TicketStatus;
  checkedInAt: string | null;
};
export type VoucherStatus = 'active' | 'depleted' | 'void';
export type VoucherEntryKind = 'issue' | 'redemption' | 'release' | 'void';
export type VoucherEntry = {
  id: number;
  kind: VoucherEntryKind;
  /** The change in balance. */
  amountCents: number;
  orderNumber: string | null;
  createdBy: string;
  createdAt: string;
};
export type Voucher = {
  id: string;
  code: string;
  balanceCents: number;
  status: VoucherStatus;
  createdAt: string;
  /** Newest first. */
  entries: VoucherEntry[];
};
export type RefundDestination = 'card' | 'voucher';
export type RefundShare = {
  destination: RefundDestination;
  amountCents: number;
  paymentId: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
};
export type TicketHoldKind = 'refund' | 'exchange';
export type TicketHold = {
  ticketId: string;
  kind: TicketHoldKind;
};
export type RefundKind = 'refund' | 'exchange_credit' | 'late_charge';
export type RefundStatus =
  'requested' | 'approved' | 'denied' | 'processed' | 'failed';
export type RefundTicket = {
  id: string;
  ticketTypeName: string;
  holderName: string | null;
  checkedInAt: string | null;
};
export type RefundPartStatus =
  'queued' | 'pending' | 'succeeded' | 'failed' | 'cancelled';
export type RefundPart = {
  destination: RefundDestination;
  amountCents: number;
  paymentId: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  id: number;
  status: RefundPartStatus;
  failureMessage: string | null;
};
export type Refund = {
  id: string;
  orderId: string;
  orderNumber: string;
  customerEmail: string | null;
  kind: RefundKind;
  exchangeId: string | null;
  status: RefundStatus;
  /** Requested or failed, and listed for approvers. */
  needsDecision: boolean;
  amountCents: number;
  /** What a retry would return. */
  failedCents: number;
  /** For a failed refund, the order's later refunds and retries that may have replaced it. A retry must confirm this total. */
  laterRefundsCents: number;
  destination: RefundDestination;
  reason: string;
  tickets: RefundTicket[];
  /** Without the parts that a retry replaced. */
  parts: RefundPart[];
  voucherCode: string | null;
  requestedBy: string;
  approvedBy: string | null;
  deniedBy: string | null;
  denialNote: string | null;
  createdAt: string;
  acceptedAt: string | null;
};
export type OrderRefunds = {
  refundableCents: number;
  /** What each card payment can still get back. */
  cards: RefundShare[];
  needsApproval: boolean;
  /** Tickets in an open refund or exchange. */
  ticketHolds: TicketHold[];
  /** Oldest first. */
  refunds: Refund[];
};
export type RefundRequest = {
  destination: RefundDestination;
  ticketIds?: string[];
  amountCents?: number;
  reason: string;
  expectedAmountCents?: number;
};
export type RefundQuote = {
  amountCents: number;
  shares: RefundShare[];
  /** The tickets that the refund invalidates. */
  tickets: RefundTicket[];
  needsApproval: boolean;
};
export type RefundQuoteRequest = {
  destination: RefundDestination;
  ticketIds?: string[];
  amountCents?: number;
};
export type ApprovalCount = {
  refundCount: number;
};
export type DenialRequest = {
  note: string;
};
export type RefundRetryRequest = {
  destination: RefundDestination;
  confirmedLaterRefundsCents?: number;
};
export type ExchangeSettlement =
  'collected' | 'credited_card' | 'credited_voucher' | 'none';
export type ExchangeQuote = {
  oldPriceCents: number;
  newPriceCents: number;
  priceDifferenceCents: number;
  feesCents: number;
  taxCents: number;
  taxMode: TaxMode;
  taxRatePpm: number;
  /** Withheld from a credit because the ticket was discounted. */
  discountAdjustmentCents: number;
  /** Withheld from a credit that exceeds the refundable amount. */
  limitAdjustmentCents: number;
  /** Positive is collected; negative is credited. */
  differenceCents: number;
  settlement: ExchangeSettlement;
  creditShares: RefundShare[];
  needsHolderName: boolean;
};
export type ExchangeQuoteRequest = {
  ticketTypeId: string;
  destination?: RefundDestination;
};
export type ExchangeStatus = 'pending' | 'completed' | 'failed';
export type Exchange = {
  id: string;
  orderId: string;
  status: ExchangeStatus;
  oldTicketId: string;
  oldTicketTypeName: string;
  newTicketId: string | null;
  newTicketTypeName: string;
  /** Positive is collected; negative is credited. */
  differenceCents: number;
  /** 0 unless pending. */
  amountDueCents: number;
  settlement: ExchangeSettlement;
  credit: Refund | null;
  createdBy: string;
  createdAt: string;
  expiresAt: string | null;
};
export type ExchangeRequest = {
  ticketTypeId: string;
  destination?: RefundDestination;
  holder?: Holder;
  expectedDifferenceCents: number;
};
export type HourlySales = {
  startsAt: string;
  salesCents: number;
};
export type TicketTypeSales = {
  ticketTypeId: string;
  name: string;
  ticketCount: number;
};
export type Summary = {
  generatedAt: string;
  netCents: number;
  salesCents: number;
  transactionCount: number;
  ticketCount: number;
  refundsCents: number;
  refundCount: number;
  exchangeCollectionsCents: number;
  exchangeCreditsCents: number;
  /** Every hour from the first sale to the current one. */
  salesByHour: HourlySales[];
  topTicketTypes: TicketTypeSales[];
};
