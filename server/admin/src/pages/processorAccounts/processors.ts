import type {Schemas} from '../../api/client.ts';

export const PROCESSOR_LABELS: Record<Schemas['ProcessorName'], string> = {
  stripe: 'Stripe',
  square: 'Square',
  paypal: 'PayPal',
};
