{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rows.html" as rows %}
{% import "macros/forms.html" as forms with context %}
{% set section = "products" %}
{% block title %}{{ product.name_en }}{% endblock %}
{% block subtitle %}{{ ui.product_badge(product) }} <span lang="hi">{{ product.name_hi }}</span>{% endblock %}
{% block figures %}
<div class="figures">
  {{ ui.figure(product.points_per_tonne | number, "Points per tonne") }}
  {{ ui.figure((product.points_per_tonne * RUPEES_PER_POINT) | rupees, "Their value") }}
</div>
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card stack">
      <div class="identity">
        {{ ui.product_tile(product.line) }}
        <div>
          <h2>Change the rate</h2>
          <small>The customer and the dealer each earn it, times their tier’s multiplier.</small>
        </div>
      </div>
      {% call(state) forms.action_form("rate", {"action": "change_rate", "shown_rate": product.points_per_tonne}) %}
      {{ forms.field(state, "points_per_tonne", "New points per tonne", "Orders that are already requested keep their rate.", inputmode="numeric") }}
      {{ forms.reason_field(state) }}
      <button class="button gold">Save rate</button>
      {% endcall %}
    </section>
    {% if product.active %}
    {{ forms.switch_card("deactivate_product", "Switch this product off", "Nobody can request it. Its open orders continue.", "Switch off", "destructive") }}
    {% else %}
    {{ forms.switch_card("activate_product", "Switch this product on", "Mistris and architects can request it again.", "Switch on") }}
    {% endif %}
  </div>
  {{ rows.history_card(request, history) }}
</div>
{% endblock %}
