<section class="card" id="ledger">
  <h2>Ledger</h2>
  {% if ledger.items %}
  <ul class="rows">
    {% for entry in ledger.items %}
    <li class="row">
      <div class="identity">
        {% if entry.order %}
        {{ ui.product_tile(entry.order.product_line) }}
        {% else %}
        <span class="tile accent">{{ ui.icon(labels.REDEMPTION_KINDS[entry.redemption.kind].icon if entry.redemption else "account-edit") }}</span>
        {% endif %}
        <div>
          {% if entry.order %}
          Earned on <a href="/backoffice/orders/{{ entry.order.order_number }}">order {{ entry.order.order_number }}</a>
          {% elif entry.redemption %}
          {{ "Redeemed for a" if entry.type == "redeem" else "Returned from a failed" }}
          <a href="/backoffice/redemptions/{{ entry.redemption_id }}">{{ labels.REDEMPTION_KINDS[entry.redemption.kind].label | lower }}</a>
          {% else %}
          Adjusted: <q>{{ entry.reason }}</q>
          {% endif %}
          <small>{{ entry.created_at | time }}</small>
        </div>
      </div>
      <strong class="row-end {{ 'credit' if entry.points > 0 else '' }}">{{ entry.points | signed }}</strong>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("medal", "No entries", "Every award, redemption and adjustment appears here.") }}
  {% endif %}
  {{ ui.pager(request, ledger, "ledger_cursor", "ledger") }}
</section>
