import type {Page} from '@playwright/test';

/** Runs in the page. Applies the text props that react-native-web drops. */
function scaleText(fontScale: number) {
  const scaledElements = new WeakMap();

  /** Merges the props of the components between `element` and its parent element. */
  function getTextProps(element: HTMLElement) {
    const [, hostFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    const props = {};
    let fiber = hostFiber?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }

  function scaleElement(element: HTMLElement) {
    const {style, textContent} = element;
    const previous = scaledElements.get(element);
    const isScaled = previous?.scaledSize === style.fontSize;
    if (isScaled && previous.textContent === textContent) {
      return;
    }
    const props = getTextProps(element);
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    const {fontSize, lineHeight} = isScaled
      ? previous
      : getComputedStyle(element);

    style.fontSize = `${parseFloat(fontSize) * scale}px`;
    style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    if (props.adjustsFontSizeToFit) {
      const fitRatio = element.clientWidth / (element.scrollWidth + 10);
      style.fontSize = `${parseFloat(style.fontSize) * fitRatio}px`;
    }
    scaledElements.set(element, {
      fontSize,
      lineHeight,
      textContent,
      scaledSize: style.fontSize,
    });
  }

  // The card form is a web page in a frame, which ignores the system text size.
  if (window === window.top) {
    new MutationObserver(() =>
      document
        .querySelectorAll<HTMLElement>(
          '[dir=auto], [dir=auto] span, input, textarea',
        )
        .forEach(scaleElement),
    ).observe(document, {childList: true, characterData: true, subtree: true});
  }
}

/** Approximates the system text size, which react-native-web fixes at 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll('fontScale:1', `fontScale:${fontScale}`),
    });
  });
  await page.addInitScript(scaleText, fontScale);
}
