import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/theme/tokens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe does not need the second page that it otherwise opens.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // This rule concerns a browser's keyboard focus, which a phone's scroll view does not have.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} in ${node.html.slice(0, 200)}`),
  );
}

/**
 * Returns each visible text that is cut off or runs out of an ancestor's box. The search along an
 * axis ends at the first ancestor that scrolls along it.
 */
function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    /** Leaves out spaces, which hang over the edge at the end of a wrapped line. */
    function measureWords(node: Node): Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'> {
      const rects = [...node.textContent!.matchAll(/\S+/g)].map(word => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return range.getBoundingClientRect();
      });
      return {
        left: Math.min(...rects.map(rect => rect.left)),
        right: Math.max(...rects.map(rect => rect.right)),
        top: Math.min(...rects.map(rect => rect.top)),
        bottom: Math.max(...rects.map(rect => rect.bottom)),
      };
    }

    const tolerancePx = 1.5;
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent?.trim();
      const owner = walker.currentNode.parentElement;
      if (!text || !owner?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
        continue;
      }
      const rect = measureWords(walker.currentNode);
      // A text's box includes its font's ascent and descent, which hold no ink in most glyphs.
      const blankPx = parseFloat(getComputedStyle(owner).fontSize) * 0.35;
      let scrollsX = false;
      let scrollsY = false;
      for (let element: Element | null = owner; element; element = element.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(element);
        const box = element.getBoundingClientRect();
        scrollsX ||= overflowX === 'auto';
        scrollsY ||= overflowY === 'auto';
        if (display === 'inline' || display === 'contents' || box.width * box.height === 0) {
          continue;
        }
        const excessX = scrollsX ? 0 : Math.max(box.left - rect.left, rect.right - box.right);
        const excessY = scrollsY
          ? 0
          : Math.max(box.top - rect.top, rect.bottom - box.bottom) - blankPx;
        if (Math.max(excessX, excessY) > tolerancePx) {
          const axis = excessX > excessY ? 'width' : 'height';
          problems.push(
            `"${text}" exceeds the ${axis} by ${Math.round(Math.max(excessX, excessY))} px`,
          );
          break;
        }
      }
    }
    return problems;
  });
}

/** Returns each visible word or number that wraps in its middle. */
function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const wordPattern = /\d[\d.,:]*\d|[\p{L}\p{M}]{2,}/gu;
    const scriptsWithoutSpaces = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}]/u;
    const problems: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.parentElement?.checkVisibility() || scriptsWithoutSpaces.test(node.textContent!)) {
        continue;
      }
      for (const { 0: word, index } of node.textContent!.matchAll(wordPattern)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
        if (rects.some(rect => rect.top - rects[0].top > rect.height / 2)) {
          problems.push(`"${word}" is broken across lines`);
        }
      }
    }
    return problems;
  });
}

/**
 * Returns each visible control whose touch area is below 48 dp. A table's titles may be narrower:
 * they are shortcuts to the entries of its sort menu.
 */
function findSmallControls(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const minTitleWidth = 32;
    const titleSelector = '[role="columnheader"]:not(:first-child) *';
    const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
    const selector = ['input', 'textarea', ...roles.map(role => `[role="${role}"]`)].join();
    return [...document.querySelectorAll(selector)]
      .filter(control => control.checkVisibility())
      .flatMap(control => {
        const area = window.preview.measureTouchArea(control);
        const [width, height] = [Math.round(area.width), Math.round(area.height)];
        const minWidth = control.matches(titleSelector) ? minTitleWidth : minSize;
        const name = control.ariaLabel ?? control.textContent;
        return width < minWidth || height < minSize
          ? [`"${name}" has a touch area of ${width} x ${height}`]
          : [];
      });
  }, sizes.touchTarget);
}

export async function findLayoutProblems(page: Page): Promise<string[]> {
  const checks = [findClippedText, findBrokenWords, findSmallControls];
  return (await Promise.all(checks.map(check => check(page)))).flat();
}
