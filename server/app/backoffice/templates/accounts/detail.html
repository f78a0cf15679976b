{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/labels.html" as labels %}
{% import "macros/rows.html" as rows %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ ui.user_name(user) }}{% endblock %}
{% block subtitle %}
{{ ui.badge("tier " ~ wallet.tier, "medal", wallet.tier | capitalize) }}
{{ ui.account_badges(user) }}
<span>{{ user.role | capitalize }} since {{ user.created_at | date }}</span>
{% endblock %}
{% block figures %}
<div class="figures">
  {{ ui.figure(wallet.balance | number, "Balance, worth " ~ (wallet.balance * RUPEES_PER_POINT) | rupees) }}
  {{ ui.figure(wallet.lifetime_points | number, "Lifetime points") }}
</div>
{% endblock %}
{% block content %}
<nav class="tabs section-links" aria-label="On this page">
  {% for anchor in ["orders", "ledger", "redemptions", "actions"] %}
  <a href="#{{ anchor }}">{{ anchor | capitalize }}</a>
  {% endfor %}
</nav>
<div class="columns">
  <div class="stack">
    {% include "accounts/orders.html" %}
    {% include "accounts/ledger.html" %}
    <section class="card" id="redemptions">
      <h2>Redemptions</h2>
      {% if redemptions.items %}
      <ul class="rows">
        {% for redemption in redemptions.items %}{{ rows.redemption_row(redemption, shows_user=false) }}{% endfor %}
      </ul>
      {% else %}
      {{ ui.empty_state("gift", "No redemptions", "This account has not redeemed any points.") }}
      {% endif %}
      {{ ui.pager(request, redemptions, "redemptions_cursor", "redemptions") }}
    </section>
  </div>
  <div class="stack" id="actions">
    {% if user.deleted_at %}
    {% call ui.notice("primary", "cancel", "The user deleted this account") %}
    <p>Its balance was forfeited, and it can no longer be changed.</p>
    {% endcall %}
    {% else %}
    {% include "accounts/actions.html" %}
    {% endif %}
    {{ rows.history_card(request, history) }}
  </div>
</div>
{% endblock %}
