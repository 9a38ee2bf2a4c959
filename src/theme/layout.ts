/** The margin between a card and the edge of the screen. */
export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const RADII = { control: 12, group: 16, card: 24, hero: 28, pill: 999 } as const;

export const TAB_BAR_HEIGHT = 70;
const MIN_BOTTOM_MARGIN = 12;

/** Returns the distance from the bottom of the screen to a floating bar or a footer's content. */
export function getBottomMargin(bottomInset: number): number {
  return Math.max(bottomInset, MIN_BOTTOM_MARGIN);
}

/** Returns the distance from the bottom of the screen that clears the floating tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getBottomMargin(bottomInset) + TAB_BAR_HEIGHT + CARD_GAP;
}

export function getFloatingShadow(shadowColor: string): { boxShadow: string } {
  return { boxShadow: `0 4px 16px ${shadowColor}` };
}
