import {fireEvent, render, screen} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import {CardEntryView} from './CardEntryView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const formUrl = 'https://tickets.example.com/card-forms/abc';
const tokenMessage = {type: 'token', token: 'ctoken_1'};

function renderCardEntry() {
  const handlers = {onMessage: jest.fn(), onLoadError: jest.fn()};
  render(<CardEntryView url={formUrl} {...handlers} />);
  return handlers;
}

function emitEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.UNSAFE_getByType(WebView), eventName, {nativeEvent});
}

test('forwards the token that the card form posts', () => {
  const {onMessage} = renderCardEntry();
  emitEvent('message', {
    url: 'https://tickets.example.com',
    data: JSON.stringify(tokenMessage),
  });
  expect(onMessage).toHaveBeenCalledWith(tokenMessage);
});

test('ignores a token posted by a frame of another origin', () => {
  const {onMessage} = renderCardEntry();
  emitEvent('message', {
    url: 'https://js.stripe.com/v3/',
    data: JSON.stringify(tokenMessage),
  });
  expect(onMessage).not.toHaveBeenCalled();
});

test('ignores a message that is not JSON', () => {
  const {onMessage} = renderCardEntry();
  emitEvent('message', {url: formUrl, data: 'resize'});
  expect(onMessage).not.toHaveBeenCalled();
});

test.each([
  'error',
  'httpError',
  'renderProcessGone',
  'contentProcessDidTerminate',
])('reports the %s event as a load error', eventName => {
  const {onLoadError} = renderCardEntry();
  emitEvent(eventName);
  expect(onLoadError).toHaveBeenCalledTimes(1);
});
