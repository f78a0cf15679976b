{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Search{% endblock %}
{% block subtitle %}A phone number opens the account with its orders, ledger and redemptions.{% endblock %}
{% block content %}
<section class="card">
  {% if phone %}
  {{ ui.empty_state("magnify", "No account has the number " ~ phone | phone, "Ask which number they sign in with. A deleted account can be reached only through one of its orders.") }}
  {% elif order_number %}
  {{ ui.empty_state("magnify", "There is no order " ~ order_number, "The app shows the number at the top of each order.") }}
  {% else %}
  {{ ui.empty_state("magnify", "Enter a phone or order number", "A mobile number has 10 digits and starts with 6 to 9. An order number looks like 1042.") }}
  {% endif %}
</section>
{% endblock %}
