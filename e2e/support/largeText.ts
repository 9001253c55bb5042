import type {Page} from '@playwright/test';

/** Runs in the page. Applies the text props that react-native-web drops. */
function scaleText(fontScale: number) {
  function getTextProps(element: HTMLElement) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber$'),
    );
    // The host element's parents up to the next host element include its Text or TextInput.
    let fiber = fiberKey && element[fiberKey].return;
    const props = {};
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }

  function scaleElement(element: HTMLElement) {
    const props = getTextProps(element);
    if (props.allowFontScaling === false) {
      return;
    }
    const {style} = element;
    style.fontSize = style.lineHeight = '';
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    style.fontSize = `${parseFloat(fontSize) * scale}px`;
    style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    if (props.adjustsFontSizeToFit) {
      const fitRatio = element.clientWidth / (element.scrollWidth + 2);
      style.fontSize = `${parseFloat(style.fontSize) * fitRatio}px`;
    }
  }

  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir=auto], input, textarea')
      .forEach(element => {
        if (element.dataset.scaledText !== element.textContent) {
          element.dataset.scaledText = element.textContent;
          scaleElement(element);
        }
      });
  }).observe(document, {childList: true, characterData: true, subtree: true});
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
