// Checks of whatever a page shows at the moment. They need a context opened with `bypassCSP`.
import axe from 'axe-core';
import { screenshot } from './page.js';

/** Resolves once the page has text and has stopped changing. */
export function untilDrawn(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        let last;
        const timer = setInterval(() => {
          const now = document.body.innerText;
          const sliding = document.getAnimations().some(({ effect }) => effect.getComputedTiming().endTime < Infinity);
          if (now && now === last && !sliding) resolve(clearInterval(timer));
          last = now;
        }, 250);
      }),
  );
}

export async function axeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** Runs in the page. Doubles every text, as a phone's setting does, and returns the style sheet that does it. */
function doubleTexts() {
  // As on a phone, icons (letters of a private font), charts and the tab bar keep their size.
  const scales = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(({ nodeType, data }) => nodeType === Node.TEXT_NODE && /[^\s\p{Co}]/u.test(data));
  const texts = [...document.querySelectorAll('body :not(svg, svg *, [role="tablist"] *, [aria-hidden="true"] *)')];
  const rules = texts.filter(scales).map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.doubled = index;
    return `[data-doubled="${index}"] {
      font-size: calc(2 * ${fontSize}) !important; line-height: calc(2 * ${lineHeight}) !important }`;
  });
  const sheet = Object.assign(document.createElement('style'), { textContent: rules.join('\n') });
  return document.head.appendChild(sheet);
}

/** Runs in the page. Lists the doubled texts that leave the screen, overrun their control or break inside a word. */
function findFaults() {
  // Not an address or a key, which may be longer than any line.
  const WORDS = /(?<!\S)[\p{L}\d.,’]{2,16}(?!\S)/gu;
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function faultOf(element) {
    const nodes = [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const own = element.getBoundingClientRect();
    if (own.right > window.innerWidth + 1 && !scrollsSideways(element)) return 'leaves the screen';
    const control = element.parentElement.closest('button, [role="button"], [role="radio"]')?.getBoundingClientRect();
    const pokesOut = (side, sign) => sign * (own[side] - control[side]) > 1;
    if (control && (pokesOut('left', -1) || pokesOut('right', 1) || pokesOut('bottom', 1)))
      return 'overruns its control';
    const isSplit = (node, { 0: word, index }) =>
      new Set(boxesOf(node, index, index + word.length).map(({ top }) => top)).size > 1;
    return (
      nodes.some((node) => [...node.data.matchAll(WORDS)].some((word) => isSplit(node, word))) && 'breaks in a word'
    );
  }

  return [...document.querySelectorAll('[data-doubled]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && faultOf(element))
    .map((element) => `"${element.textContent || element.ariaLabel}" ${faultOf(element)}`);
}

/** What goes wrong at twice the text size. It also takes a screenshot, and leaves the page as it was. */
export async function largeTextFaults(page, name) {
  const sheet = await page.evaluateHandle(doubleTexts);
  await untilDrawn(page);
  const faults = await page.evaluate(findFaults);
  await screenshot(page, `large-text/${name}`);
  await sheet.evaluate((element) => {
    element.remove();
    for (const text of document.querySelectorAll('[data-doubled]')) delete text.dataset.doubled;
  });
  return faults;
}
