/** Runs in the page. Describes each visible control that has no name or is under 44 pt. */
export function findControlViolations() {
  const MIN_TARGET_SIZE = 43.5;
  const controls = document.querySelectorAll(
    '[role="button"], [role="radio"], [role="tab"], [role="switch"], [role="checkbox"], [role="link"], input, textarea',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.getAttribute('aria-label') ?? control.textContent.trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`No name: ${control.outerHTML.slice(0, 160)}`];
      return Math.min(width, height) < MIN_TARGET_SIZE ? [`${name}: ${width} × ${height}`] : [];
    });
}
