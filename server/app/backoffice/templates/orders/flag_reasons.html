<section class="card stack">
  <h2>Why it was flagged</h2>
  {% for reason in order.flag_reasons %}
  {% call ui.notice(*labels.FLAG_REASONS[reason]) %}
  <p>
    {% if reason == "distance_exceeded" %}
    The photo was taken more than {{ MAX_DISTANCE_M }} m from the site pin. Either the steel was unloaded elsewhere, or the customer placed the pin wrongly.
    {% elif reason == "low_accuracy" %}
    The phone could not fix its position to within {{ MAX_ACCURACY_M }} m. This is common under a roof, and with approximate-only location permission.
    {% elif reason == "location_unavailable" %}
    Location was denied or switched off on the dealer’s phone, or it found no position.
    {% elif reason == "mock_location" %}
    The phone reported that its position came from a fake GPS app, so the distance proves nothing.
    {% elif reason == "disputed" %}
    The customer reported a problem instead of confirming the delivery.
    {% elif pod %}
    The proof arrived after the order had been flagged.
    {% else %}
    The order was dispatched {{ order.dispatched_at | age }}, and the dealer has sent no proof.
    {% endif %}
  </p>
  {% endcall %}
  {% endfor %}
  {% for event in review.events if event.action == "dispute" and event.reason %}
  {{ ui.quote("Customer’s report", event.reason) }}
  {% endfor %}
</section>
