{% set POINTS_OUTLOOKS = {
  "requested": "Dealer to accept",
  "accepted": "Dealer to dispatch",
  "dispatched": "Dealer to send proof",
  "delivered": "Customer to confirm",
  "flagged": "Operator to decide",
} %}
<section class="card" id="orders">
  <h2>Orders</h2>
  {% if orders.items %}
  <ul class="rows">
    {% for order in orders.items %}
    {% call rows.order_row(order) %}
    <div>
      {{ ui.display_name(order.requester_name if user.role == "dealer" else order.dealer_name) }}
      <small>{{ order.created_at | date }}</small>
    </div>
    <div>
      {{ ui.order_badge(order.status) }}
      {% if order.status in POINTS_OUTLOOKS %}<small>{{ POINTS_OUTLOOKS[order.status] }}</small>{% endif %}
    </div>
    <div class="row-end">
      {% if order.awarded_points is not none %}<strong class="credit">{{ order.awarded_points | signed }}</strong>
      {% else %}<small>No points{{ " yet" if order.status in POINTS_OUTLOOKS and not user.deleted_at else "" }}</small>
      {% endif %}
    </div>
    {% endcall %}
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("truck-fast", "No orders", "Points come from completed orders.") }}
  {% endif %}
  {{ ui.pager(request, orders, "orders_cursor", "orders") }}
</section>
