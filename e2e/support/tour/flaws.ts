import { AxeBuilder } from '@axe-core/playwright';
import { textsIn } from './visitor';

export async function accessFlaws(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

/** Runs in the browser: every text on show, and whether all of it can be read without scrolling sideways. */
function readTexts() {
  function isCutOff(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    let scrollsDown = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      // A row of chips is made to scroll sideways.
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      scrollsDown ||= overflowY === 'auto';
      const edge = box.getBoundingClientRect();
      if (overflowX !== 'visible' && (text.left < edge.left - 1 || text.right > edge.right + 5)) return true;
      if (overflowY !== 'visible' && !scrollsDown && text.bottom > edge.bottom + 5) return true;
    }
    return false;
  }

  function breaksInsideAWord(node) {
    if (node.data.startsWith('http')) return false;
    return [...node.data.matchAll(/\p{L}{4,}/gu)].some(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return (
        new Set([...range.getClientRects()].filter(({ width }) => width > 6).map(({ top }) => top)).size > 1
      );
    });
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const found = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isShown = node.parentElement.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    if (isShown && node.data.trim() && !node.parentElement.closest('[aria-hidden=true]'))
      found.push({ text: node.data.trim(), isClipped: isCutOff(node) || breaksInsideAWord(node) });
  }
  return found;
}

const sentencesOf = (texts) =>
  typeof texts === 'string' ? [texts] : Object.values(texts).flatMap(sentencesOf);

export async function textFlaws(page, language) {
  const own = new Set(sentencesOf(textsIn(language)));
  const { common, errors } = textsIn(language);
  const failures = [common.loadFailed, errors.not_found, errors.not_allowed];
  const english = new Set(sentencesOf(textsIn('en')));
  const isUntranslated = (text) =>
    /\[missing |%\{|undefined|NaN/.test(text) || (english.has(text) && !own.has(text));
  const texts = await page.evaluate(readTexts);
  const isTooWide = await page.evaluate(() => document.body.scrollWidth > innerWidth);
  return [
    ...(isTooWide ? ['wider than the window'] : []),
    ...texts.filter(({ text }) => failures.includes(text)).map(({ text }) => `failed: ${text}`),
    ...texts.filter(({ isClipped }) => isClipped).map(({ text }) => `clipped: ${text}`),
    ...texts.filter(({ text }) => isUntranslated(text)).map(({ text }) => `not translated: ${text}`),
  ];
}
