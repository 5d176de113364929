import type { CDPSession, Page } from '@playwright/test';
import type {} from '../../dev/preview/PreviewApi';

interface Viewport {
  size: { width: number; height: number };
  /** The safe-area insets of the phone's cut-out and home bar. */
  insets: { top: number; bottom: number; left: number; right: number };
  /** The phone's text size setting; 1 if omitted. */
  fontScale?: number;
}

export const VIEWPORTS = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: {
    size: { width: 844, height: 390 },
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
  tablet: {
    size: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20, left: 0, right: 0 },
  },
  largeText: {
    size: { width: 360, height: 780 },
    insets: { top: 24, bottom: 16, left: 0, right: 0 },
    fontScale: 1.3,
  },
} satisfies Record<string, Viewport>;

export type ViewportName = keyof typeof VIEWPORTS;
export const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];

/** An override of the insets lasts only as long as its session, so each page keeps one attached. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function applyViewport(page: Page, name: ViewportName): Promise<void> {
  const { size, insets, fontScale = 1 }: Viewport = VIEWPORTS[name];
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  // `window.preview` is undefined until the app has been launched.
  await page.evaluate(scale => window.preview?.setFontScale(scale), fontScale);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

/**
 * Waits until no database query or CSS transition is pending and no text has changed or moved for
 * several frames. It counts frames, not time, so a slow machine waits longer.
 */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    function serializeLayout(): string {
      const texts = [...document.querySelectorAll('[dir="auto"]')];
      const rects = texts.map(text => text.getBoundingClientRect());
      return JSON.stringify([document.body.textContent, rects]);
    }

    const requiredFrameCount = 3;
    let stableFrameCount = 0;
    let previousLayout = '';
    while (stableFrameCount < requiredFrameCount) {
      // The worker answers in order, so this follows the answers to the app's queries.
      await window.preview.database.executeQuery('SELECT 1');
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
      const layout = serializeLayout();
      // The safe-area library reads new insets at the end of a CSS transition.
      const isInTransition = document.getAnimations().some(item => item instanceof CSSTransition);
      stableFrameCount = layout === previousLayout && !isInTransition ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}
