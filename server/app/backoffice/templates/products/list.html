{% extends "page.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "products" %}
{% block title %}Products{% endblock %}
{% block subtitle %}An order keeps the rate that applied when it was requested.{% endblock %}
{% block content %}
<ul class="product-grid">
  {% for product in products %}
  <li><a class="card stack" href="/backoffice/products/{{ product.id }}">
    <div class="identity">
      {{ ui.product_tile(product.line) }}
      <div><h2>{{ product.display_name.en }}</h2> <small lang="hi">{{ product.display_name.hi }}</small></div>
      {{ ui.icon("chevron-right") }}
    </div>
    <div class="identity">
      <div><strong class="large-figure">{{ product.points_per_tonne | number }}</strong> <small>points per tonne</small></div>
      {{ ui.product_badge(product) }}
    </div>
  </a></li>
  {% endfor %}
</ul>
{% endblock %}
