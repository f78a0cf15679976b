{% import "macros/ui.html" as ui %}
{% import "macros/labels.html" as labels %}

{# The caller supplies the row's two trailing cells. #}
{% macro order_row(order) %}
<li><a class="row" href="/backoffice/orders/{{ order.order_number }}">
  <div class="identity">
    {{ ui.product_tile(order.product_line) }}
    <div>
      <strong>Order {{ order.order_number }}</strong>
      <small>
        {{ order.product_name }}{% if order.line_count > 1 %} +{{ order.line_count - 1 }} more{% endif %}
        · {{ order.total_quantity_kg | weight }}
      </small>
    </div>
  </div>
  {{ caller() }}
</a></li>
{% endmacro %}

{% macro queue_row(order) %}
{% call order_row(order) %}
<div>{{ ui.display_name(order.dealer_name) }} <small>to {{ ui.display_name(order.requester_name) }}</small></div>
<div class="badges">
  {% for reason in order.flag_reasons %}
  {% set tone, icon, label = labels.FLAG_REASONS[reason] %}
  {% if reason == "distance_exceeded" and order.distance_m %}
  {{ ui.badge(tone, icon, order.distance_m | distance(MAX_DISTANCE_M) ~ " from the site") }}
  {% elif reason == "pod_missing" and order.pod_received_at %}
  {{ ui.badge("primary", "clock-outline", "Proof arrived late") }}
  {% else %}
  {{ ui.badge(tone, icon, label) }}
  {% endif %}
  {% else %}
  {{ ui.badge("primary", "truck-fast", order.vehicle_number or "No vehicle number") }}
  {% endfor %}
</div>
<div class="row-end">{{ order.dispatched_at | age }} <small>Sent {{ order.dispatched_at | date }}</small></div>
{% endcall %}
{% endmacro %}

{% macro redemption_row(redemption, shows_user=true) %}
{% set kind = labels.REDEMPTION_KINDS[redemption.kind] %}
<li><a class="row" href="/backoffice/redemptions/{{ redemption.id }}">
  <div class="identity">
    <span class="tile accent">{{ ui.icon(kind.icon) }}</span>
    <div>
      <strong>{{ kind.label }}</strong>
      <small>{{ redemption.created_at | age if shows_user else redemption.created_at | date }}</small>
    </div>
  </div>
  {% if shows_user %}
  <div>{{ ui.display_name(redemption.user_name) }} <small>{{ redemption.role | capitalize }} · {{ redemption.city }}</small></div>
  {% endif %}
  <div class="badges">{{ ui.redemption_badge(redemption, redemption.stage if shows_user else none) }}</div>
  <div class="row-end"><strong>{{ redemption.rupees | rupees }}</strong> <small>{{ redemption.points | count_of("point") }}</small></div>
</a></li>
{% endmacro %}

{% macro record_link(entry) %}
{% if entry.order_number %}
<a href="/backoffice/orders/{{ entry.order_number }}">Order {{ entry.order_number }}</a>
{% elif entry.product_name %}
<a href="/backoffice/products/{{ entry.record_id }}">{{ entry.product_name }}</a>
{% elif entry.kind %}
<a href="/backoffice/redemptions/{{ entry.record_id }}">{{ labels.REDEMPTION_KINDS[entry.kind].label }} of {{ entry.rupees | rupees }}</a>
{% else %}
<a href="/backoffice/accounts/{{ entry.record_id }}">{{ ui.display_name(entry.user_name) }}</a>
{% endif %}
{% endmacro %}

{% macro history_card(request, history, title="Operator actions", links_records=false) %}
<section class="card" id="history">
  <h2>{{ title }}</h2>
  {% if history.items %}
  <ol class="timeline">
    {% for entry in history.items %}
    <li>
      <span class="marker primary">{{ ui.icon("account-edit") }}</span>
      <div>
        <strong>{{ labels.ACTIONS[entry.action].label }}{% if entry.detail %}: {{ entry.detail }}{% endif %}</strong>
        {% if links_records %}{{ record_link(entry) }}{% endif %}
        <small>{{ entry.operator_name }} · {{ entry.created_at | time }}</small>
        <q>{{ entry.reason }}</q>
      </div>
    </li>
    {% endfor %}
  </ol>
  {% else %}
  <p class="muted">None yet. Each action appears here with its operator, time and reason.</p>
  {% endif %}
  {{ ui.pager(request, history, "history_cursor", "history") }}
</section>
{% endmacro %}
