/** Makes the page behave like a phone's views. */
const PAGE_STYLES = `
  /* Gesture detectors set touch-action: none, which would block scrolling over them. */
  :where([style*='touch-action: none']) { touch-action: pan-x pan-y !important; }
  :has(> [data-testid='month-grid']) { touch-action: pan-y !important; }
  :has(> [data-testid='drag-handle'], > [data-testid='sheet-handle']) { touch-action: none !important; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  :focus { outline: none; }
`;

export function addPageStyles(): void {
  const style = document.createElement('style');
  style.textContent = PAGE_STYLES;
  document.head.append(style);
}
