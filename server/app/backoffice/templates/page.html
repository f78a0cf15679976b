{% extends "document.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/labels.html" as labels %}

{% block body %}
{% set navigation = [
  ("overview", "", "home", "Overview", 0),
  ("flagged", "flagged", "flag", "Flagged", queue_counts.flagged),
  ("missing_pod", "missing-proof", "camera-off", "No proof", queue_counts.missing_pod),
  ("redemptions", "redemptions", "gift", "Redemptions", queue_counts.redemptions),
  ("products", "products", "tag", "Products", 0),
] %}
<a class="skip-link button gold" href="#content">Skip to content</a>
<header class="header">
  <div class="container top-bar">
    {{ ui.brand() }}
    <form class="search" role="search" action="/backoffice/search">
      <input type="search" name="q" value="{{ search | default('') }}" required
             placeholder="Phone or order number" aria-label="Phone or order number">
      <button class="icon-button" aria-label="Search">{{ ui.icon("magnify") }}</button>
    </form>
    <form class="sign-out" method="post" action="/backoffice/sign-out">
      <input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
      <span>{{ operator.name }}</span>
      <button class="icon-button" aria-label="Sign out" title="Sign out">{{ ui.icon("logout") }}</button>
    </form>
  </div>
  <nav class="container navigation" aria-label="Sections">
    {% for name, path, icon, label, count in navigation %}
    <a href="/backoffice/{{ path }}" {% if name == section | default(none) %}aria-current="page"{% endif %}>
      {{ ui.icon(icon) }} {{ label }}
      {% if count %}<span class="count">{{ ui.queue_count(count) }}</span>{% endif %}
    </a>
    {% endfor %}
  </nav>
  <div class="container heading">
    <div>
      <h1>{{ self.title() }}</h1>
      <div class="subtitle">{% block subtitle %}{% endblock %}</div>
    </div>
    {% block figures %}{% endblock %}
  </div>
</header>

<main id="content" class="container stack">
  {% if saved_action %}
  {% call ui.notice("success", "check-circle", labels.ACTIONS[saved_action].confirmation, role="status") %}
  {% block next_step %}{% endblock %}
  {% endcall %}
  {% elif form.status_code == 409 %}
  {% call ui.notice("warning", "alert", "This record changed after you opened it, so nothing was saved.", role="alert") %}
  <p>The page now shows its current state.</p>
  {% for name in ["provider_ref", "voucher_code", "reason"] if form.values.get(name) %}
  <p>You typed: <q>{{ form.values[name] }}</q></p>
  {% endfor %}
  {% endcall %}
  {% elif form.errors %}
  {{ ui.notice("danger", "alert-circle", "Nothing was saved. Check the marked fields.", role="alert") }}
  {% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
