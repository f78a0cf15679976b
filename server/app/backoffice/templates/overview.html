{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rows.html" as rows %}
{% set section = "overview" %}

{% macro queue_card(title, path, count, page, render_row, empty_text) %}
<section class="card">
  <header>
    <h2>{{ title }}</h2>
    {% if count %}<a href="/backoffice/{{ path }}">See all {{ ui.queue_count(count) }}</a>{% endif %}
  </header>
  {% if page.items %}
  <ul class="rows">{% for item in page.items %}{{ render_row(item) }}{% endfor %}</ul>
  {% else %}
  {{ ui.notice("success", "check-circle", empty_text) }}
  {% endif %}
</section>
{% endmacro %}

{% block title %}Overview{% endblock %}
{% block subtitle %}Namaste, {{ operator.name }}{% endblock %}
{% block figures %}
<div class="figures">
  <a href="/backoffice/flagged"><strong>{{ ui.queue_count(queue_counts.flagged) }}</strong> Flagged deliveries</a>
  <a href="/backoffice/missing-proof"><strong>{{ ui.queue_count(queue_counts.missing_pod) }}</strong> Without proof</a>
  <a href="/backoffice/redemptions"><strong>{{ ui.queue_count(queue_counts.redemptions) }}</strong> Redemptions</a>
</div>
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    {{ queue_card("Flagged deliveries", "flagged", queue_counts.flagged, flagged, rows.queue_row, "No delivery waits for review.") }}
    {{ queue_card("No proof after " ~ MISSING_POD_DELAY | duration, "missing-proof", queue_counts.missing_pod, missing_pod, rows.queue_row, "No proof is overdue.") }}
    {{ queue_card("Redemptions", "redemptions", queue_counts.redemptions, redemptions, rows.redemption_row, "No redemption waits for you.") }}
  </div>
  {{ rows.history_card(request, history, "Latest actions", links_records=true) }}
</div>
{% endblock %}
