{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/labels.html" as labels %}
{% import "macros/rows.html" as rows %}
{% import "macros/forms.html" as forms with context %}
{% set section = "redemptions" %}
{% set DETAIL_LABELS = {
  "accountHolder": "Account holder",
  "accountNumber": "Account number",
  "ifsc": "IFSC",
  "mobileOperator": "Mobile operator",
  "phone": "Number to recharge",
  "brand": "Brand",
} %}
{% block title %}{{ labels.REDEMPTION_KINDS[redemption.kind].label }}{% endblock %}
{% block subtitle %}{{ ui.redemption_badge(redemption, stage) }} <span>for {{ ui.user_name(user) }}</span>{% endblock %}
{% block figures %}
<div class="figures">
  {{ ui.figure(redemption.rupees | rupees, "Amount") }}
  {{ ui.figure(redemption.points | number, "Points") }}
</div>
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card">
      <h2>Payout details</h2>
      <dl class="facts">
        {% for key, label in DETAIL_LABELS.items() if key in redemption.details %}
        {{ ui.fact(label, redemption.details[key], "copyable") }}
        {% else %}
        {{ ui.fact("Recipient", "Erased with the account") }}
        {% endfor %}
        {{ ui.fact("Amount", redemption.rupees | rupees) }}
        {{ ui.fact("Requested", redemption.created_at | time) }}
        {% if redemption.attempt_count %}
        {{ ui.fact("Sent to the provider", redemption.processing_since | time) }}
        {{ ui.fact("Attempts", redemption.attempt_count | number) }}
        {% endif %}
        {% if redemption.provider_ref %}{{ ui.fact("Reference", redemption.provider_ref, "copyable") }}{% endif %}
        {% if redemption.voucher_code %}{{ ui.fact("Voucher code", redemption.voucher_code, "copyable") }}{% endif %}
        {{ ui.fact("Redemption ID", redemption.id, "copyable") }}
      </dl>
    </section>
    <div class="pair">
      <section class="card stack">
        <h2>Account</h2>
        {{ ui.user_summary(user) }}
        <dl class="facts">
          {{ ui.fact("Redeemed in " ~ REVIEW_WINDOW | duration, redeemed_points | count_of("point")) }}
          {{ ui.fact("Held above", threshold_points | count_of("point")) }}
          {{ ui.fact("Balance", wallet.balance | count_of("point")) }}
          {{ ui.fact("Joined", user.created_at | date) }}
        </dl>
      </section>
      <section class="card stack">
        <h2>Where the points came from</h2>
        {% if counterparties %}
        <dl class="facts">
          {% for counterparty in counterparties[:5] %}
          <div>
            <dt>
              <a href="/backoffice/accounts/{{ counterparty.id }}">{{ ui.display_name(counterparty.name) }}</a>
              <small>{{ counterparty.order_count | count_of("order") }}</small>
            </dt>
            <dd class="credit">{{ counterparty.points | signed }}</dd>
          </div>
          {% endfor %}
        </dl>
        <small>The largest sources among recent orders. Two accounts that trade only with each other may be one person.</small>
        {% else %}
        <p class="muted">From adjustments alone: this account has no completed order.</p>
        {% endif %}
      </section>
    </div>
  </div>
  <div class="stack">
    {% include "redemptions/decision.html" %}
    {{ rows.history_card(request, history) }}
  </div>
</div>
{% endblock %}
