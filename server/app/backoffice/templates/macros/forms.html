{# Import with context: these read the page's `request` and `form`. #}
{% import "macros/ui.html" as ui %}

{# Passes its caller the typed values and the errors, if this is the form that was refused. #}
{% macro action_form(name, hidden_fields={}) %}
{% set is_refused = form.values.get("form_name") == name %}
<form class="stack" method="post" action="{{ request.url.path }}" autocomplete="off" novalidate>
  {% for field_name, value in dict(hidden_fields, csrf_token=get_csrf_token(request), form_id=create_form_id(), form_name=name).items() %}
  <input type="hidden" name="{{ field_name }}" value="{{ value }}">
  {% endfor %}
  {{ caller({"name": name, "typed": form.values if is_refused else {}, "errors": form.errors if is_refused else {}}) }}
</form>
{% endmacro %}

{% macro field_error(state, name) %}
{% if name in state.errors %}
<p class="field-error">{{ ui.icon("alert-circle") }} {{ state.errors[name] }}</p>
{% endif %}
{% endmacro %}

{% macro field(state, name, label, hint=none, inputmode=none, is_multiline=false) %}
{% set id = state.name ~ "-" ~ name %}
{% set attributes = {
  "id": id,
  "name": name,
  "inputmode": inputmode,
  "aria-describedby": id ~ "-description",
  "aria-invalid": "true" if name in state.errors else none,
  "autofocus": "" if name in state.errors else none,
} %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  {% if is_multiline %}
  <textarea rows="3"{{ attributes | xmlattr }}>{{ state.typed.get(name, "") }}</textarea>
  {% else %}
  <input type="text" value="{{ state.typed.get(name, '') }}"{{ attributes | xmlattr }}>
  {% endif %}
  <div id="{{ id }}-description">
    {{ field_error(state, name) }}
    {% if hint %}<small>{{ hint }}</small>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro reason_field(state, hint="Only operators see this.") %}
{{ field(state, "reason", "Reason", hint, is_multiline=true) }}
{% endmacro %}

{# None of `choices` is preselected, so that no decision is made by default. #}
{% macro action_choices(state, legend, choices) %}
<fieldset class="choices">
  <legend class="visually-hidden">{{ legend }}</legend>
  {% for action, tone, label, description in choices %}
  <label class="choice {{ tone }}">
    <input type="radio" name="action" value="{{ action }}"
           {% if state.typed.get("action") == action %} checked{% endif %}
           {% if loop.first and "action" in state.errors %} autofocus{% endif %}>
    <span><strong>{{ label }}</strong> <small>{{ description }}</small></span>
  </label>
  {% endfor %}
  {{ field_error(state, "action") }}
</fieldset>
{% endmacro %}

{# A collapsed card for an action that needs nothing but a reason. #}
{% macro switch_card(action, title, description, button_label, button_class="outline") %}
<details class="card" {% if form.values.get("form_name") == action %}open{% endif %}>
  <summary><h2>{{ title }}</h2> {{ ui.icon("chevron-right") }}</summary>
  {% call(state) action_form(action, {"action": action}) %}
  <p class="muted">{{ description }}</p>
  {{ reason_field(state) }}
  <button class="button {{ button_class }}">{{ button_label }}</button>
  {% endcall %}
</details>
{% endmacro %}
