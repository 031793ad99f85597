// Checks of a rendered page. Each resolves to one line of text per finding.
import { createRequire } from 'node:module';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Resolves when the page has rendered its latest state and its dialogs have faded in. */
export function waitForRendering(page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map((animation) => animation.finished));
  });
}

// axe skips the contrast of text under another element, even an empty one such as the toast's container.
function hideEmptyOverlays(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div:empty')) {
      const { position, pointerEvents, backgroundColor, backgroundImage } = getComputedStyle(element);
      const isTransparent = backgroundColor === 'rgba(0, 0, 0, 0)' && backgroundImage === 'none';
      if (position === 'absolute' && pointerEvents === 'none' && isTransparent) {
        element.style.display = 'none';
      }
    }
  });
}

// axe also skips text on a gradient, so each gradient is replaced by its first color.
function flattenGradients(page) {
  return page.evaluate(() => {
    for (const { style } of document.querySelectorAll('[style*=linear-gradient]')) {
      style.backgroundColor = /rgba?\(.*?\)/.exec(style.backgroundImage)[0];
      style.backgroundImage = 'none';
    }
  });
}

/** Checks the open dialog, or else the whole page. A run that measures no contrast is also a finding. */
export async function findWcagViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  await hideEmptyOverlays(page);
  await flattenGradients(page);
  return page.evaluate(async (runOnly) => {
    const root = document.querySelector('[role=dialog]') ?? document;
    const { violations, passes } = await window.axe.run(root, { runOnly, resultTypes: ['violations'] });
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    if (!passes.some(({ id }) => id === 'color-contrast')) {
      findings.push('color-contrast: no text was measured');
    }
    return findings;
  }, WCAG_TAGS);
}

/** The app's root clips its content, so this measures each text and control instead of the scroll width. */
export function findHorizontalOverflows(page) {
  return page.evaluate(() => {
    function isInHorizontalScrollView({ parentElement }) {
      if (!parentElement) return false;
      return getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScrollView(parentElement);
    }

    function exceedsViewport(element) {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    }

    // React Native Web sets `dir` on each Text.
    return [...document.body.querySelectorAll('[dir], [role], input, textarea')]
      .filter((element) => exceedsViewport(element) && !isInHorizontalScrollView(element))
      .map((element) => `overflow: ${element.ariaLabel ?? element.textContent}`);
  });
}
