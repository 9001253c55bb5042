// Domains, including subdomains, from which the hosted card fields load frames.
const PROCESSOR_FRAME_DOMAINS = [
  'stripe.com',
  'stripe.network',
  'stripecdn.com',
  'hcaptcha.com', // Nested in Stripe's frames for fraud detection.
  'squarecdn.com',
  'squareup.com',
  'squareupsandbox.com',
  'braintreegateway.com',
];

const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

// React Native's URL class is not used: its `hostname` reads
// "https://other.example/@stripe.com" as stripe.com.
function parseOrigin(url: string) {
  const match = /^(https?):\/\/([a-z0-9.-]+)(?::(\d+))?(?:[/?#]|$)/.exec(
    url.toLowerCase(),
  );
  if (!match) {
    return null;
  }
  const [, scheme, hostname = '', port] = match;
  return {scheme, hostname, port: port ?? (scheme === 'https' ? '443' : '80')};
}

export function isSameOrigin(url: string, formUrl: string): boolean {
  const origin = parseOrigin(url);
  const formOrigin = parseOrigin(formUrl);
  return (
    origin !== null &&
    origin.scheme === formOrigin?.scheme &&
    origin.hostname === formOrigin?.hostname &&
    origin.port === formOrigin?.port
  );
}

function isProcessorUrl(url: string): boolean {
  const origin = parseOrigin(url);
  return (
    origin?.scheme === 'https' &&
    PROCESSOR_FRAME_DOMAINS.some(domain =>
      `.${origin.hostname}`.endsWith(`.${domain}`),
    )
  );
}

/** The page stays on the form's origin; only its frames may load a processor. */
export function isNavigationAllowed(
  {url, isTopFrame}: {url: string; isTopFrame: boolean},
  formUrl: string,
): boolean {
  if (isSameOrigin(url, formUrl)) {
    return true;
  }
  return !isTopFrame && (EMPTY_FRAME_URLS.includes(url) || isProcessorUrl(url));
}
