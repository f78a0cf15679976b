{% extends "document.html" %}
{% import "macros/ui.html" as ui %}
{% block body %}
<main class="standalone">
  {{ ui.brand() }}
  <section class="card stack">{% block content %}{% endblock %}</section>
</main>
{% endblock %}
