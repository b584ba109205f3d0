import type { Page } from '@playwright/test';

/** Matches from a message of react-native-web's Dimensions module to that module's Metro id. */
const DIMENSIONS_MODULE_PATTERN = /No dimension set for key[^]*?\},(\d+),\[/;

/** Yoga shrinks a text only if its style says so, and then below the width of its longest word. */
const YOGA_TEXT_STYLE = ':where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

let dimensionsModuleId: number | undefined;

/**
 * Renders the page as a phone does with its system text size at `fontScale`, which
 * react-native-web fixes at 1. Returns the function that restores the page.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  dimensionsModuleId ??= await findDimensionsModuleId(page);
  const styleTag = await page.addStyleTag({ content: YOGA_TEXT_STYLE });
  const restorers = [
    await page.evaluateHandle(overrideDimensions, { fontScale, moduleId: dimensionsModuleId }),
    await page.evaluateHandle(scaleTexts, fontScale),
  ];
  return async () => {
    for (const restorer of restorers) await restorer.evaluate((restore) => restore());
    await styleTag.evaluate((element: Element) => element.remove());
  };
}

async function findDimensionsModuleId(page: Page) {
  const scriptUrls = await page.evaluate(() => Array.from(document.scripts, ({ src }) => src));
  for (const url of scriptUrls.filter(Boolean)) {
    const match = DIMENSIONS_MODULE_PATTERN.exec(await (await fetch(url)).text());
    if (match) return Number(match[1]);
  }
  throw new Error(`No Dimensions module in ${scriptUrls.join(', ')}`);
}

/** Runs in the page. Makes `useWindowDimensions` report `fontScale`. */
function overrideDimensions({ fontScale, moduleId }) {
  const Dimensions = globalThis.__r(moduleId).default;
  const dispatchResize = () => visualViewport.dispatchEvent(new Event('resize'));
  // Every listener receives the same object, and React renders only after all have run.
  const subscription = Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  dispatchResize();
  return () => {
    subscription.remove();
    dispatchResize();
  };
}

/** Runs in the page. Scales each text by the React Native props that react-native-web drops. */
function scaleTexts(fontScale: number) {
  // A filled animation overrides a style without touching the attribute that React owns.
  let overrides: Animation[] = [];

  function getTextProps(element: Element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) fiber = fiber.return;
    return fiber?.memoizedProps ?? { allowFontScaling: false };
  }

  function measureText(element: Element) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, maxScale);
    return { element, fontSize, lineHeight, scale, adjustsFontSizeToFit };
  }

  function applyScale({ element, fontSize, lineHeight }, scale: number) {
    const keyframe = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    overrides.push(element.animate(keyframe, { fill: 'forwards' }));
  }

  function clearOverrides() {
    overrides.forEach((override) => override.cancel());
    overrides = [];
  }

  function refreshOverrides() {
    clearOverrides();
    const elements = document.querySelectorAll('[dir=auto], [dir=auto] span');
    // An override would freeze an unscaled text that sizes itself from its layout.
    const texts = Array.from(elements, measureText).filter(({ scale }) => scale !== 1);
    for (const text of texts) applyScale(text, text.scale);
    for (const text of texts.filter(({ adjustsFontSizeToFit }) => adjustsFontSizeToFit)) {
      const { clientWidth, scrollWidth } = text.element;
      if (scrollWidth > clientWidth)
        applyScale(text, (text.scale * (clientWidth - 2)) / scrollWidth);
    }
  }

  const observer = new MutationObserver(refreshOverrides);
  observer.observe(document.body, { childList: true, subtree: true });
  refreshOverrides();
  return () => {
    observer.disconnect();
    clearOverrides();
  };
}
