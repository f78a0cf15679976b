{% extends "orders/queue.html" %}
{% set section = "flagged" %}
{% set empty_title = "No more deliveries to review" %}
{% set empty_text = "A delivery appears here when its location cannot be verified or the customer reports a problem." %}
{% block title %}Flagged deliveries{% endblock %}
{% block subtitle %}Oldest first. Nobody earns points for these until you decide.{% endblock %}
