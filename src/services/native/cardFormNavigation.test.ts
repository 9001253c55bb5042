import {isNavigationAllowed} from './cardFormNavigation';

const formUrl = 'https://tickets.example.com/card-forms/abc';
const isPageAllowed = url =>
  isNavigationAllowed({url, isTopFrame: true}, formUrl);
const isFrameAllowed = url =>
  isNavigationAllowed({url, isTopFrame: false}, formUrl);

test.each([formUrl, 'https://TICKETS.example.com:443/other'])(
  'the page may load %s on the form origin',
  url => expect(isPageAllowed(url)).toBe(true),
);

test.each([
  'https://js.stripe.com/v3/',
  'http://tickets.example.com/card-forms/abc',
  'https://tickets.example.com:8443/',
  'https://tickets.example.com.other.example/',
  'https://tickets.example.com@other.example/',
  'tel:5550100',
])('the page may not leave the form origin for %s', url =>
  expect(isPageAllowed(url)).toBe(false),
);

test.each([
  'https://js.stripe.com/v3/elements-inner-payment.html#wait=false',
  'https://sandbox.web.squarecdn.com/1.0/main-iframe.html',
  'https://assets.braintreegateway.com/web/hosted-fields-frame.html',
  'about:blank',
])('a frame may load %s', url => expect(isFrameAllowed(url)).toBe(true));

test.each([
  'https://other.example/',
  'http://js.stripe.com/v3/',
  'https://notstripe.com/',
  'https://stripe.com.other.example/',
  'https://other.example/@js.stripe.com',
])('a frame may not load %s', url => expect(isFrameAllowed(url)).toBe(false));
