{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/labels.html" as labels %}
{% import "macros/forms.html" as forms with context %}
{% set section = "flagged" if order.status == "flagged" else none %}
{% set pod = review.pod %}
{% set earns_points = order.status not in ("declined", "cancelled") %}
{% set points_title = "Points awarded" if order.status == "completed" or not earns_points else "Points at stake" %}
{% set total_points = review.requester.points + review.dealer.points if earns_points else 0 %}

{% block title %}Order {{ order.order_number }}{% endblock %}
{% block subtitle %}
{{ ui.order_badge(order.status) }}
<span>{{ ui.display_name(review.dealer.name) }} to {{ ui.display_name(review.requester.name) }}</span>
{% endblock %}
{% block figures %}
<div class="figures">
  {{ ui.figure(order.total_quantity_kg | weight, "Steel") }}
  {{ ui.figure(total_points | number, points_title) }}
  {{ ui.figure((total_points * RUPEES_PER_POINT) | rupees, "Their value") }}
</div>
{% endblock %}
{% block next_step %}
{% if queue_counts.flagged and order.status != "flagged" %}
<p><a href="/backoffice/flagged/next">Review the next delivery ({{ ui.queue_count(queue_counts.flagged) }} left)</a></p>
{% endif %}
{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    {% if order.flag_reasons %}{% include "orders/flag_reasons.html" %}{% endif %}
    {% if pod %}{% include "orders/proof.html" %}{% endif %}
    {% include "orders/parties.html" %}
    {% include "orders/points.html" %}
  </div>
  <div class="stack side-panel">
    {% include "orders/decision.html" %}
    {% include "orders/timeline.html" %}
  </div>
</div>
{% endblock %}
