import type { Page } from '@playwright/test';

interface Viewport {
  size: { width: number; height: number };
  /** The safe-area insets of the phone's cut-out and home bar. */
  insets: { top: number; bottom: number; left: number; right: number };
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
} satisfies Record<string, Viewport>;

export type ViewportName = keyof typeof VIEWPORTS;
export const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];

export async function applyViewport(page: Page, name: ViewportName): Promise<void> {
  const { size, insets } = VIEWPORTS[name];
  // The override lasts only as long as its session, so the session stays attached.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}
