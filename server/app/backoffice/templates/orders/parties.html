{% set deliveries = review.dealer_deliveries %}
{% set flagged = deliveries | selectattr("flag_reasons") | list %}
{% set other_flagged = flagged | rejectattr("order_number", "eq", order.order_number) | list %}
<div class="pair">
  <section class="card stack">
    <h2>Dealer</h2>
    {{ ui.user_summary(review.dealer.user) }}
    {% if deliveries %}
    <div>
      <p>
        <strong class="large-figure">{{ (100 * flagged | length / deliveries | length) | round | int }}%</strong>
        flagged: {{ flagged | length }} of the last {{ deliveries | length }}
      </p>
      <progress value="{{ flagged | length }}" max="{{ deliveries | length }}" aria-hidden="true"></progress>
      <small>{{ deliveries | selectattr("requester_id", "eq", order.requester_id) | list | length }} of these deliveries went to this customer.</small>
    </div>
    {% endif %}
    {% if other_flagged %}
    <dl class="facts">
      {% for other in other_flagged[:4] %}
      <div>
        <dt>
          <a href="/backoffice/orders/{{ other.order_number }}">Order {{ other.order_number }}</a>
          <small>{{ labels.FLAG_REASONS[other.flag_reasons | first] | last }}</small>
        </dt>
        <dd>{{ ui.order_badge(other.status) }}</dd>
      </div>
      {% endfor %}
    </dl>
    {% endif %}
  </section>
  <section class="card stack">
    <h2>Customer and site</h2>
    {{ ui.user_summary(review.requester.user) }}
    <dl class="facts">
      {{ ui.fact("Address", (order.address or "Erased") ~ ", " ~ order.pin_code) }}
      {% if order.project_name %}{{ ui.fact("Project", order.project_name) }}{% endif %}
      {{ ui.fact("Preferred date", order.preferred_date | date) }}
      {% if order.vehicle_number %}{{ ui.fact("Vehicle", order.vehicle_number) }}{% endif %}
    </dl>
    {% if order.note %}{{ ui.quote("Customer’s note", order.note) }}{% endif %}
  </section>
</div>
