export type BraintreeStatus =
  | 'AUTHORIZATION_EXPIRED'
  | 'AUTHORIZED'
  | 'AUTHORIZING'
  | 'FAILED'
  | 'GATEWAY_REJECTED'
  | 'PROCESSOR_DECLINED'
  | 'SETTLED'
  | 'SETTLEMENT_CONFIRMED'
  | 'SETTLEMENT_DECLINED'
  | 'SETTLEMENT_PENDING'
  | 'SETTLING'
  | 'SUBMITTED_FOR_SETTLEMENT'
  | 'VOIDED';

interface BraintreeCard {
  brandCode?: string | null;
  last4?: string | null;
}

export interface BraintreeTransaction {
  __typename: 'Transaction';
  id: string;
  status: BraintreeStatus;
  amount: {value: string};
  processorAuthorizationResponse: {message: string | null} | null;
  paymentMethodSnapshot: (BraintreeCard & {creditCard?: BraintreeCard}) | null;
}

export interface BraintreeRefund {
  __typename: 'Refund';
  id: string;
  status: BraintreeStatus;
}

export interface BraintreeContext {
  __typename: 'RequestChargeInStoreContext';
  id: string;
  /** An alias: GraphQL forbids two `status` fields of different types. */
  contextStatus: 'CANCELLED' | 'COMPLETE' | 'FAILED' | 'PENDING' | 'PROCESSING';
  transaction: BraintreeTransaction | null;
  errors: {message: string | null; errorCode: string | null}[] | null;
}

export interface BraintreeReader {
  id: string;
  name: string | null;
  status: 'ONLINE' | 'OFFLINE' | null;
}

interface TransactionInput {
  amount: string;
  merchantAccountId: string;
  orderId: string;
  acceptPartialAuthorization: boolean;
}

/** Each document aliases its one root field to `result`. */
export interface BraintreeOperations {
  ListReaders: {
    variables: {locationId: string; after: string | null};
    result: {
      edges: {node: BraintreeReader}[] | null;
      pageInfo: {hasNextPage: boolean; endCursor: string | null};
    };
  };
  PairReader: {
    variables: {
      input: {userCode: string; reader: {locationId: string; name: string}};
    };
    result: {reader: BraintreeReader};
  };
  CreateClientToken: {
    variables: {input: {clientToken: {merchantAccountId: string}}};
    result: {clientToken: string};
  };
  RequestReaderCharge: {
    variables: {input: {readerId: string; transaction: TransactionInput}};
    result: {id: string};
  };
  RequestReaderCancel: {
    variables: {input: {inStoreContextId: string}};
    result: {id: string};
  };
  ChargeCard: {
    variables: {
      input: {
        apiRequestKey: string;
        paymentMethodId: string;
        transaction: TransactionInput;
      };
    };
    result: {transaction: BraintreeTransaction};
  };
  GetPayment: {
    variables: {id: string};
    result: BraintreeContext | BraintreeTransaction;
  };
  RefundTransaction: {
    variables: {
      input: {
        apiRequestKey: string;
        transactionId: string;
        refund: {amount: string; orderId: string};
      };
    };
    result: {refund: BraintreeRefund};
  };
  ReverseTransaction: {
    variables: {input: {apiRequestKey: string; transactionId: string}};
    result: {reversal: BraintreeRefund | BraintreeTransaction};
  };
  GetRefund: {
    variables: {id: string};
    result: BraintreeRefund | BraintreeTransaction;
  };
}

export type OperationName = keyof BraintreeOperations;

const TRANSACTION_FIELDS = `
  __typename id status
  amount { value }
  processorAuthorizationResponse { message }
  paymentMethodSnapshot {
    ... on CreditCardDetails { brandCode last4 }
    ... on CreditCardTransactionDetails { creditCard { brandCode last4 } }
  }`;

const REVERSAL_FIELDS = `
  ... on Refund { __typename id status }
  ... on Transaction { ${TRANSACTION_FIELDS} }`;

export const DOCUMENTS: Record<OperationName, string> = {
  ListReaders: `query ListReaders($locationId: String!, $after: String) {
    result: inStoreReaders(
      input: {conditionsIn: [{location: [{id: {is: $locationId}}]}]}
      first: 50
      after: $after
    ) {
      edges { node { id name status } }
      pageInfo { hasNextPage endCursor }
    }
  }`,
  PairReader: `mutation PairReader($input: PairInStoreReaderInput!) {
    result: pairInStoreReader(input: $input) { reader { id name status } }
  }`,
  CreateClientToken: `mutation CreateClientToken($input: CreateClientTokenInput!) {
    result: createClientToken(input: $input) { clientToken }
  }`,
  RequestReaderCharge: `mutation RequestReaderCharge($input: RequestChargeFromInStoreReaderInput!) {
    result: requestChargeFromInStoreReader(input: $input) { id }
  }`,
  RequestReaderCancel: `mutation RequestReaderCancel($input: RequestCancelFromInStoreReaderInput!) {
    result: requestCancelFromInStoreReader(input: $input) { id }
  }`,
  ChargeCard: `mutation ChargeCard($input: ChargeCreditCardInput!) {
    result: chargeCreditCard(input: $input) { transaction { ${TRANSACTION_FIELDS} } }
  }`,
  GetPayment: `query GetPayment($id: ID!) {
    result: node(id: $id) {
      ... on Transaction { ${TRANSACTION_FIELDS} }
      ... on RequestChargeInStoreContext {
        __typename id contextStatus: status
        transaction { ${TRANSACTION_FIELDS} }
        errors { message errorCode }
      }
    }
  }`,
  RefundTransaction: `mutation RefundTransaction($input: RefundTransactionInput!) {
    result: refundTransaction(input: $input) { refund { __typename id status } }
  }`,
  ReverseTransaction: `mutation ReverseTransaction($input: ReverseTransactionInput!) {
    result: reverseTransaction(input: $input) { reversal { ${REVERSAL_FIELDS} } }
  }`,
  GetRefund: `query GetRefund($id: ID!) {
    result: node(id: $id) { ${REVERSAL_FIELDS} }
  }`,
};
