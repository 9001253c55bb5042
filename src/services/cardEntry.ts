import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** The JSON that the card form page posts to its host. */
export type CardEntryMessage =
  {type: 'token'; token: string} | {type: 'error'; message: string};

export interface CardEntryViewProps {
  /** The payment intent's `cardFormUrl`. */
  url: string;
  onMessage(message: CardEntryMessage): void;
  /** Called when the page at `url` fails to load. */
  onLoadError(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the processor's hosted card fields; card data never enters the app. */
export type CardEntryView = ComponentType<CardEntryViewProps>;

/** Returns null for anything else that scripts on the page post. */
export function parseCardEntryMessage(data: string): CardEntryMessage | null {
  let message;
  try {
    message = JSON.parse(data);
  } catch {
    return null;
  }
  if (message?.type === 'token' && typeof message.token === 'string') {
    return {type: 'token', token: message.token};
  }
  if (message?.type === 'error' && typeof message.message === 'string') {
    return {type: 'error', message: message.message};
  }
  return null;
}
