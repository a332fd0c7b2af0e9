const NOTCH_COUNT = 7;
const FILLED_NOTCH_COUNT = 5;
const STROKE_WIDTH = 14;
const RADIUS = 50 - STROKE_WIDTH / 2;
/** The angle, in radians, between the end points of two notches. */
const GAP_ANGLE = 0.45;

function formatPoint(angle: number): string {
  return `${50 + RADIUS * Math.sin(angle)} ${50 - RADIUS * Math.cos(angle)}`;
}

/** Returns the SVG of Detail's notched ring, with fewer and thicker notches for small sizes. */
export function drawRing(diameter: number, color: string, emptyOpacity = 0.28): string {
  const notchAngle = (2 * Math.PI) / NOTCH_COUNT;
  const notches = Array.from({ length: NOTCH_COUNT }, (_, index) => {
    const start = formatPoint(index * notchAngle + GAP_ANGLE / 2);
    const end = formatPoint((index + 1) * notchAngle - GAP_ANGLE / 2);
    const opacity = index < FILLED_NOTCH_COUNT ? 1 : emptyOpacity;
    return `<path d="M${start} A${RADIUS} ${RADIUS} 0 0 1 ${end}" opacity="${opacity}"/>`;
  });
  return `<svg width="${diameter}" height="${diameter}" viewBox="0 0 100 100" fill="none"
    stroke="${color}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round">${notches.join('')}</svg>`;
}
