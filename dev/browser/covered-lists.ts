const COVERED_SCREEN_SELECTOR = "[aria-hidden='true'][style*='display: none']";
const LIST_SELECTOR = "[data-testid='word-list'], [data-testid='search-results']";

/**
 * In a browser, the stack gives a covered screen `display: none`. FlashList then measures each row
 * as 0 pixels high and renders all of them. `visibility: hidden` keeps the layout, as a phone does.
 */
export function preserveCoveredListLayout(): void {
  const style = document.createElement('style');
  style.textContent = `${COVERED_SCREEN_SELECTOR}:has(${LIST_SELECTOR}) {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
