{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rows.html" as rows %}
{% set section = "redemptions" %}
{% set QUEUES = {
  "held": ("Held", "A redemption is held when it takes a phone number past its limit for " ~ REVIEW_WINDOW | duration ~ "."),
  "manual": ("Pay by hand", "Without a payout provider, an operator claims each redemption, pays it and records the result."),
  "unresolved": ("Unresolved", "When the provider gives no answer for 24 hours, an operator asks them and records the result."),
  "automatic": ("With provider", "The payout provider pays a redemption without an operator."),
} %}
{% block title %}Redemptions{% endblock %}
{% block subtitle %}Oldest first. Paid and failed ones are on the account’s page.{% endblock %}
{% block content %}
<nav class="tabs" aria-label="Queues">
  {% for name, (label, _) in QUEUES.items() %}
  <a href="?queue={{ name }}" {% if name == queue %}aria-current="page"{% endif %}>
    {{ label }} <span class="count">{{ ui.queue_count(queue_counts[name]) }}</span>
  </a>
  {% endfor %}
</nav>
<section class="card">
  {% if page.items %}
  <p class="muted">{{ QUEUES[queue] | last }}</p>
  <ul class="rows">{% for redemption in page.items %}{{ rows.redemption_row(redemption) }}{% endfor %}</ul>
  {% else %}
  {{ ui.empty_state("gift", "No redemption waits here", QUEUES[queue] | last, "success") }}
  {% endif %}
  {{ ui.pager(request, page) }}
</section>
{% endblock %}
