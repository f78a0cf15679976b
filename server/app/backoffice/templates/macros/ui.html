{% import "macros/labels.html" as labels %}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/backoffice/static/icons.svg?v={{ STATIC_VERSION }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro brand() %}
<a class="brand" href="/backoffice/">
  <img src="/backoffice/static/logo.svg" alt="" width="44" height="44">
  <span><strong>Sariya Saathi</strong> <small>Back office</small></span>
</a>
{% endmacro %}

{% macro badge(tone, icon_name, label) -%}
<span class="badge {{ tone }}">{{ icon(icon_name) }} {{ label }}</span>
{%- endmacro %}

{% macro order_badge(status) %}{{ badge(*labels.ORDER_STATUSES[status]) }}{% endmacro %}

{% macro redemption_badge(redemption, stage) -%}
{% set status = "held" if redemption.requires_review else redemption.status %}
{{ badge(*labels.REDEMPTION_STATUSES[stage if stage in labels.REDEMPTION_STATUSES else status]) }}
{%- endmacro %}

{% macro product_badge(product) -%}
{{ badge("success", "check-circle", "Active") if product.active else badge("neutral", "cancel", "Switched off") }}
{%- endmacro %}

{% macro account_badges(user) %}
{% if user.deleted_at %}{{ badge("neutral", "cancel", "Deleted " ~ user.deleted_at | date) }}{% endif %}
{% if user.is_verified %}{{ badge("success", "check-decagram", "Verified") }}{% endif %}
{% if user.is_unlisted %}{{ badge("danger", "eye-off", "Unlisted") }}{% endif %}
{% endmacro %}

{% macro product_tile(line) -%}
<span class="tile primary"><img src="/backoffice/static/products/{{ line }}.svg" alt=""></span>
{%- endmacro %}

{% macro display_name(name) %}{{ name or "Deleted user" }}{% endmacro %}

{% macro user_name(user) -%}
{{ display_name(user.business_name if user.role == "dealer" else user.name) }}
{%- endmacro %}

{% macro queue_count(count) -%}
{{ count if count <= MAX_QUEUE_COUNT else MAX_QUEUE_COUNT ~ "+" }}
{%- endmacro %}

{% macro figure(value, label) %}<div><strong>{{ value }}</strong> {{ label }}</div>{% endmacro %}

{% macro fact(label, value, value_class="") %}
<div><dt>{{ label }}</dt> <dd class="{{ value_class }}">{{ value }}</dd></div>
{% endmacro %}

{% macro quote(label, text) %}
<figure class="quote"><figcaption>{{ label }}</figcaption> <blockquote>{{ text }}</blockquote></figure>
{% endmacro %}

{% macro notice(tone, icon_name, title, role=none) %}
<div class="notice {{ tone }}"{{ {"role": role} | xmlattr }}>
  {{ icon(icon_name) }}
  <div><strong>{{ title }}</strong> {{ caller() if caller is defined else "" }}</div>
</div>
{% endmacro %}

{% macro empty_state(icon_name, title, text, tone="primary") %}
<div class="empty-state">
  <span class="tile large {{ tone }}">{{ icon(icon_name) }}</span>
  <strong>{{ title }}</strong>
  <p class="muted">{{ text }}</p>
</div>
{% endmacro %}

{% macro user_summary(user) %}
<div class="identity">
  <span class="tile primary">{{ icon("storefront" if user.role == "dealer" else "account-hard-hat") }}</span>
  <div>
    <a href="/backoffice/accounts/{{ user.id }}">{{ user_name(user) }}</a>
    <small>{{ user.role | capitalize }} · {{ user.city }}</small>
    {% if user.phone %}<small>{{ user.phone | phone }}</small>{% endif %}
    {{ account_badges(user) }}
  </div>
  {% if user.phone %}
  <a class="icon-button" href="tel:{{ user.phone }}" aria-label="Call {{ user_name(user) }}">{{ icon("phone") }}</a>
  {% endif %}
</div>
{% endmacro %}

{% macro pager(request, page, parameter="cursor", anchor="content") %}
{% set is_first_page = not request.query_params.get(parameter) %}
{% if page.next_cursor or not is_first_page %}
<nav class="pager" aria-label="Pages">
  {% if not is_first_page %}
  <a class="button outline" href="?{{ request.url.remove_query_params(parameter).query }}#{{ anchor }}">First page</a>
  {% endif %}
  {% if page.next_cursor %}
  {% set next_query = request.url.include_query_params(**{parameter: page.next_cursor}).query %}
  <a class="button outline" rel="next" href="?{{ next_query }}#{{ anchor }}">Next page {{ icon("chevron-right") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
