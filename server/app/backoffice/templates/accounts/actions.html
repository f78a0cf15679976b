<section class="card">
  <h2>Contact</h2>
  <dl class="facts">
    {{ ui.fact("Name", user.name) }}
    <div><dt>Phone</dt> <dd><a href="tel:{{ user.phone }}">{{ user.phone | phone }}</a></dd></div>
    {{ ui.fact("City", user.city ~ ", " ~ user.pin_code) }}
    {{ ui.fact("Language", "Hindi" if user.language == "hi" else "English") }}
  </dl>
</section>

<section class="card">
  <h2>Adjust points</h2>
  {% call(state) forms.action_form("adjustment") %}
  {{ forms.action_choices(state, "Direction", [
    ("add_points", "success", "Add", "The tier stays as it is."),
    ("deduct_points", "danger", "Deduct", "Up to the balance."),
  ]) }}
  {{ forms.field(state, "points", "Points", inputmode="numeric") }}
  {{ forms.reason_field(state, "The user sees this in their points history.") }}
  <button class="button gold">Save adjustment</button>
  {% endcall %}
</section>

{% set threshold_text = "Redemptions will be held above %s points in " ~ REVIEW_WINDOW | duration ~ ", instead of %s." %}
{% if user.is_verified %}
{{ forms.switch_card("unverify_account", "Remove the verification", threshold_text | format(threshold_points | number, verified_threshold_points | number), "Remove verification", "destructive") }}
{% else %}
{{ forms.switch_card("verify_account", "Verify this account", threshold_text | format(verified_threshold_points | number, threshold_points | number), "Verify account") }}
{% endif %}

{% if user.is_unlisted %}
{{ forms.switch_card("relist_dealer", "Relist this dealer", "Mistris and architects can choose this dealer again.", "Relist dealer") }}
{% elif user.role == "dealer" %}
{{ forms.switch_card("unlist_dealer", "Unlist this dealer", "The dealer gets no new requests. Open orders continue.", "Unlist dealer", "destructive") }}
{% endif %}
