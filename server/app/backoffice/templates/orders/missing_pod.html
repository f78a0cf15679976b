{% extends "orders/queue.html" %}
{% set section = "missing_pod" %}
{% set empty_title = "No more overdue proofs" %}
{% set empty_text = "An order appears here " ~ MISSING_POD_DELAY | duration ~ " after dispatch, if its dealer has sent no proof of delivery." %}
{% block title %}No proof after {{ MISSING_POD_DELAY | duration }}{% endblock %}
{% block subtitle %}Oldest first. Call the dealer, and flag the order if no proof will come.{% endblock %}
