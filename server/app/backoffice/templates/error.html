{% extends "standalone.html" %}
{% import "macros/ui.html" as ui %}
{% set icon, heading, advice = {
  403: ("lock", "This form has expired", "Nothing was saved. Open the page again and resend the form. Your browser must accept cookies."),
  404: ("magnify", "Page not found", "Nothing is at this address. Search by phone or order number from the overview."),
  500: ("alert-circle", "Something went wrong", "Open the page again to see whether your change was saved."),
  503: ("database-off", "The database is not answering", "Wait a moment, then open the page again to see whether your change was saved."),
}.get(status, ("alert-circle", "This link does not work", "It may be incomplete or out of date.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div class="empty-state">
  <span class="tile large warning">{{ ui.icon(icon) }}</span>
  <h1>{{ heading }}</h1>
  <p class="muted">{{ advice }}</p>
</div>
{% if status in (403, 500, 503) and not request.url.path.endswith("/sign-out") %}
<a class="button" href="{{ request.url.replace(scheme='', netloc='') }}">Open the page again</a>
{% else %}
<a class="button" href="/backoffice/">Go to the overview</a>
{% endif %}
{% endblock %}
