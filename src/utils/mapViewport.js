// About 900 m, which fits the verification circle.
const SITE_SPAN_DEGREES = 0.008;
const MAX_SPAN_DEGREES = 90;
const PIN_MARGIN_FACTOR = 2;

export const INDIA_VIEWPORT = { center: { lat: 22.5, lng: 79 }, spanDegrees: 28 };

/** Returns the viewport that shows the site and, if given, the delivery. */
export function calculateViewport(sitePin, deliveryPin) {
  const otherPin = deliveryPin ?? sitePin;
  const pinSpan = Math.max(
    Math.abs(sitePin.lat - otherPin.lat),
    Math.abs(sitePin.lng - otherPin.lng),
  );
  return {
    center: { lat: (sitePin.lat + otherPin.lat) / 2, lng: (sitePin.lng + otherPin.lng) / 2 },
    spanDegrees: Math.min(
      Math.max(SITE_SPAN_DEGREES + pinSpan, pinSpan * PIN_MARGIN_FACTOR),
      MAX_SPAN_DEGREES,
    ),
  };
}
