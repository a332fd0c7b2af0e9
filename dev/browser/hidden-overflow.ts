/** A browser scrolls clipped views to reveal a focused input, which displaces a rising sheet. */
export function preventHiddenOverflowScroll(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
