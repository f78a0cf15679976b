{% extends "standalone.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Sign in{% endblock %}
{% block content %}
<div>
  <h1>Sign in</h1>
  <p class="muted">For the programme’s operators.</p>
</div>
{% if form.status_code == 429 %}
{{ ui.notice("danger", "lock", "Too many attempts. Try again in " ~ attempt_window | duration ~ ".", role="alert") }}
{% elif form.status_code == 400 %}
{{ ui.notice("danger", "alert-circle", "The username or password is wrong.", role="alert") }}
{% endif %}
<form class="stack" method="post">
  <input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
  <div class="field">
    <label for="username">Username</label>
    <input id="username" name="username" type="text" value="{{ form.values.username }}" required
           autocomplete="username" autocapitalize="none" spellcheck="false"
           {% if not form.values.username %} autofocus{% endif %}>
  </div>
  <div class="field">
    <label for="password">Password</label>
    <input id="password" name="password" type="password" required autocomplete="current-password"
           {% if form.values.username %} autofocus{% endif %}>
  </div>
  <button class="button">Sign in</button>
</form>
<small>Forgot your password? The server’s administrator can reset it.</small>
{% endblock %}
