{% set hidden_fields = {"was_pod_shown": order.pod_received_at is not none} %}
{% set reason_hint = "The customer and the dealer both see this in the app." %}
{% if order.status == "flagged" %}
<section class="card highlighted">
  <h2>Your decision</h2>
  {% call(state) forms.action_form("decision", hidden_fields) %}
  {{ forms.action_choices(state, "Decision", [
    ("complete_order", "success", "Complete the order", "The steel arrived. Award " ~ total_points | count_of("point") ~ "."),
    ("cancel_order", "danger", "Cancel the order", "Nobody earns points."),
  ]) }}
  {{ forms.reason_field(state, reason_hint ~ " A decision is final.") }}
  <button class="button gold">Save decision</button>
  {% endcall %}
</section>
{% elif order.status == "dispatched" %}
<section class="card highlighted">
  <h2>No proof yet</h2>
  {% call(state) forms.action_form("flag", dict(hidden_fields, action="flag_order")) %}
  <p class="muted">Dispatched {{ order.dispatched_at | age }}. Once it is flagged you can complete or cancel it, and until then the dealer can still send the proof.</p>
  {{ forms.reason_field(state, reason_hint) }}
  <button class="button gold">{{ ui.icon("flag") }} Flag this order</button>
  {% endcall %}
</section>
{% elif order.status == "delivered" %}
{% call ui.notice("primary", "clock-outline", "Waiting for the customer to confirm") %}
<p>Otherwise it completes by itself on {{ (order.pod_received_at + AUTO_COMPLETE_DELAY) | time }}.</p>
{% endcall %}
{% elif order.status in ("requested", "accepted") %}
{{ ui.notice("primary", "clock-outline", "Waiting for the dealer to " ~ ("accept" if order.status == "requested" else "dispatch")) }}
{% endif %}
