// About 900 m, which fits the verification circle.
const SITE_SPAN_DEGREES = 0.008;
const PIN_CODE_SPAN_DEGREES = 0.06;
const MAX_SPAN_DEGREES = 90;
const PIN_MARGIN_FACTOR = 2;

const INDIA_VIEWPORT = { center: { lat: 22.5, lng: 79 }, spanDegrees: 28 };

/** Returns the viewport around a PIN code's `center`, or all of India when that is unknown. */
export function calculateAreaViewport(center) {
  return center ? { center, spanDegrees: PIN_CODE_SPAN_DEGREES } : INDIA_VIEWPORT;
}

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
