{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rows.html" as rows %}
{% block content %}
<section class="card">
  {% if page.items %}
  <ul class="rows">{% for order in page.items %}{{ rows.queue_row(order) }}{% endfor %}</ul>
  {% else %}
  {{ ui.empty_state("truck-check", empty_title, empty_text, "success") }}
  {% endif %}
  {{ ui.pager(request, page) }}
</section>
{% endblock %}
