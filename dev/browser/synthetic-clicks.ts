const HOLD_TARGET_SELECTOR = '[data-testid="tracker-card"], [data-testid="hold-to-log"]';

/**
 * A browser follows a touch with a click on whatever is then under the finger, such as the dialog
 * that a hold opened. A phone does not.
 */
export function suppressClicksAfterHolds(): void {
  document.addEventListener('touchend', (event) => {
    const isHoldTarget =
      event.target instanceof Element && event.target.closest(HOLD_TARGET_SELECTOR);
    if (isHoldTarget && event.cancelable) event.preventDefault();
  });
}
