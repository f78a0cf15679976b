{% set ORDER_STATUSES = {
  "requested": ("primary", "clock-outline", "Requested"),
  "accepted": ("primary", "check", "Accepted"),
  "dispatched": ("primary", "truck-fast", "Dispatched"),
  "delivered": ("success", "truck-check", "Delivered"),
  "flagged": ("warning", "flag", "Flagged"),
  "completed": ("success", "check-decagram", "Completed"),
  "declined": ("danger", "close-circle", "Declined"),
  "cancelled": ("neutral", "cancel", "Cancelled"),
} %}

{% set FLAG_REASONS = {
  "distance_exceeded": ("warning", "map-marker-distance", "Too far from the site"),
  "low_accuracy": ("warning", "crosshairs-question", "Poor GPS accuracy"),
  "location_unavailable": ("warning", "map-marker-off", "No location"),
  "mock_location": ("danger", "incognito", "Fake GPS"),
  "disputed": ("danger", "message-alert", "Problem reported"),
  "pod_missing": ("warning", "camera-off", "No proof in time"),
} %}

{% set REDEMPTION_STATUSES = {
  "held": ("warning", "pause-circle", "Held"),
  "pending": ("primary", "clock-outline", "Pending"),
  "processing": ("primary", "progress-clock", "Processing"),
  "claimed": ("primary", "account-edit", "Claimed"),
  "unresolved": ("danger", "alert", "Unresolved"),
  "paid": ("success", "check-circle", "Paid"),
  "failed": ("danger", "close-circle", "Failed"),
} %}

{% set REDEMPTION_KINDS = {
  "recharge": {"icon": "cellphone", "label": "Mobile recharge"},
  "voucher": {"icon": "gift", "label": "Gift voucher"},
  "bank_transfer": {"icon": "bank", "label": "Bank transfer"},
} %}

{% set ACTORS = {"requester": "Customer", "dealer": "Dealer", "operator": "Operator", "system": "Automatic"} %}

{% set ACTIONS = {
  "complete_order": {"label": "Order completed", "confirmation": "Order completed. The points are awarded."},
  "cancel_order": {"label": "Order cancelled", "confirmation": "Order cancelled. Nobody earns points for it."},
  "flag_order": {"label": "Order flagged", "confirmation": "Order flagged. It now waits with the flagged deliveries."},
  "add_points": {"label": "Points added", "confirmation": "Points added to the balance."},
  "deduct_points": {"label": "Points deducted", "confirmation": "Points deducted from the balance."},
  "verify_account": {"label": "Account verified", "confirmation": "The account is verified."},
  "unverify_account": {"label": "Verification removed", "confirmation": "The account is no longer verified."},
  "unlist_dealer": {"label": "Dealer unlisted", "confirmation": "The dealer is unlisted and gets no new requests."},
  "relist_dealer": {"label": "Dealer relisted", "confirmation": "The dealer is listed again."},
  "change_rate": {"label": "Rate changed", "confirmation": "Rate saved. It applies to new requests."},
  "activate_product": {"label": "Product switched on", "confirmation": "The product can be requested again."},
  "deactivate_product": {"label": "Product switched off", "confirmation": "The product can no longer be requested."},
  "release_redemption": {"label": "Redemption released", "confirmation": "Redemption released for payment."},
  "reject_redemption": {"label": "Redemption rejected", "confirmation": "Redemption rejected. The points are returned."},
  "claim_redemption": {"label": "Redemption claimed", "confirmation": "Claimed. Pay it, then record the result."},
  "record_payment": {"label": "Recorded as paid", "confirmation": "The payment is recorded."},
  "record_failure": {"label": "Recorded as failed", "confirmation": "The failure is recorded. The points are returned."},
} %}
