{% set refund_text = "Return " ~ redemption.points | count_of("point") ~ "." %}
{% if stage == "held" %}
<section class="card highlighted">
  <h2>Your decision</h2>
  {% call(state) forms.action_form("review") %}
  {{ forms.action_choices(state, "Decision", [
    ("release_redemption", "success", "Release", "Allow the payment of " ~ redemption.rupees | rupees ~ "."),
    ("reject_redemption", "danger", "Reject", refund_text),
  ]) }}
  {{ forms.reason_field(state, "If you reject it, the user sees this.") }}
  <button class="button gold">Save decision</button>
  {% endcall %}
</section>
{% elif stage == "payable" and not has_provider %}
<section class="card highlighted">
  <h2>Pay by hand</h2>
  {% call(_) forms.action_form("claim", {"action": "claim_redemption", "reason": "To pay by hand"}) %}
  <p class="muted">Claim it before you pay, so that no other operator pays it too.</p>
  <button class="button gold">Claim this redemption</button>
  {% endcall %}
</section>
{% elif stage in ("claimed", "unresolved") %}
<section class="card stack highlighted">
  <h2>Record the result</h2>
  {% if stage == "unresolved" %}
  {% call ui.notice("warning", "alert", "The provider may have paid") %}
  <p>Ask them about the redemption ID before you pay it or record a failure.</p>
  {% endcall %}
  {% endif %}
  {% for claim in history.items if claim.action == "claim_redemption" and claim.operator_id != operator.id %}
  {% call ui.notice("warning", "alert", claim.operator_name ~ " has claimed this") %}
  <p>Ask them before you pay it or record a result.</p>
  {% endcall %}
  {% endfor %}
  {% call(state) forms.action_form("result") %}
  {{ forms.action_choices(state, "Result", [
    ("record_payment", "success", "Paid", redemption.rupees | rupees ~ " reached the user."),
    ("record_failure", "danger", "Failed", refund_text),
  ]) }}
  <div class="stack payment-fields">
    {% if redemption.kind == "voucher" %}
    {{ forms.field(state, "voucher_code", "Voucher code", "The user sees this.") }}
    {{ forms.field(state, "provider_ref", "Payment reference (optional)") }}
    {% else %}
    {{ forms.field(state, "provider_ref", "Payment reference", "The UTR or transaction number. The user sees this.") }}
    {% endif %}
  </div>
  {{ forms.reason_field(state, "How you know the result. If it failed, the user sees this.") }}
  <button class="button gold">Save result</button>
  {% endcall %}
</section>
{% elif stage == "settled" %}
{% set tone, icon, label = labels.REDEMPTION_STATUSES[redemption.status] %}
{% call ui.notice(tone, icon, label ~ " on " ~ redemption.updated_at | time) %}
{% if redemption.failure_reason %}<p><q>{{ redemption.failure_reason }}</q></p>{% endif %}
{% endcall %}
{% else %}
{% call ui.notice("primary", "progress-clock", "With the payout provider") %}
<p>It cannot be changed while the provider may still pay it. Without an answer in 24 hours it moves to Unresolved.</p>
{% endcall %}
{% endif %}
