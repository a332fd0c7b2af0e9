/** Makes the page behave like a phone's views. */
const PAGE_STYLES = `
  /* Gesture detectors set touch-action: none, which would block scrolling over them. */
  [style*='touch-action: none'] { touch-action: pan-x pan-y !important; }
  [data-testid='month-grid'] { touch-action: pan-y; }
  [data-testid='drag-handle'], [data-testid='sheet-handle'] { touch-action: none; }
  [role='slider'][role] { touch-action: none !important; }
  /* react-native-web ignores thumbColor while a switch is on, and draws a smaller switch. */
  [data-testid='switch'] { width: 51px !important; height: 31px !important; }
  [data-testid='switch'] > :first-child { height: 100% !important; border-radius: 16px !important; }
  [data-testid='switch'] > div + div { width: 27px !important; height: 27px !important; margin: 2px !important; background: #fff !important; }
  [data-testid='switch'] > div + div[style*='margin-left: -'] { margin-left: -29px !important; }
  /* A covered screen keeps its layout, as on a phone. Rows of no height would all be mounted. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  :focus { outline: none; }
`;

export function addPageStyles(): void {
  const style = document.createElement('style');
  style.textContent = PAGE_STYLES;
  document.head.append(style);
}
