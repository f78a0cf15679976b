{% macro measurement(label, metres, limit_m) %}
<div>
  <dt>{{ label }} <small>Limit {{ limit_m }} m</small></dt>
  <dd>
    {% if metres is none %}{{ ui.badge("warning", "alert-circle", "Unknown") }}
    {% elif pod.is_mock_location %}{{ ui.badge("danger", "incognito", metres | distance(limit_m) ~ ", faked") }}
    {% elif metres > limit_m %}{{ ui.badge("warning", "alert-circle", metres | distance(limit_m)) }}
    {% else %}{{ ui.badge("success", "check-circle", metres | distance(limit_m)) }}
    {% endif %}
  </dd>
</div>
{% endmacro %}

{% macro coordinates(label, lat, lng) %}
{% if lat is not none %}{{ ui.fact(label, "%.6f, %.6f" | format(lat, lng), "copyable") }}{% endif %}
{% endmacro %}

<section class="card stack">
  <h2>Proof of delivery</h2>
  {% if pod.note and pod.note != LOCATION_UNAVAILABLE_NOTE %}{{ ui.quote("Dealer’s note", pod.note) }}{% endif %}
  {% if photo_urls %}
  <div class="photos">
    {% for url in photo_urls %}
    {% set label = "Photo %d of %d" | format(loop.index, loop.length) %}
    <button popovertarget="photo-{{ loop.index }}" title="Enlarge">
      <img src="{{ url }}" alt="{{ label }}">
      <span class="icon-button">{{ ui.icon("arrow-expand") }}</span>
    </button>
    <div class="photo-viewer" id="photo-{{ loop.index }}" popover>
      <img src="{{ url }}" alt="Enlarged: {{ label }}">
      <button class="icon-button" popovertarget="photo-{{ loop.index }}" aria-label="Close">{{ ui.icon("close") }}</button>
    </div>
    {% endfor %}
  </div>
  {% else %}
  <p class="muted">The photos and pins were erased when the customer deleted their account.</p>
  {% endif %}

  {% set upload_delay = order.pod_received_at - pod.captured_at %}
  <div class="location">
    {% include "orders/diagram.html" %}
    <dl class="facts">
      {{ measurement("From the site", pod.distance_m, MAX_DISTANCE_M) }}
      {{ measurement("GPS accuracy", pod.accuracy_m, MAX_ACCURACY_M) }}
      {{ coordinates("Site pin", order.site_lat, order.site_lng) }}
      {{ coordinates("Photo position", pod.captured_lat, pod.captured_lng) }}
      {{ ui.fact("Captured", pod.captured_at | time) }}
      {{ ui.fact("Received", order.pod_received_at | time) }}
    </dl>
  </div>
  {% if pod.captured_at < order.dispatched_at - CLOCK_TOLERANCE %}
  {% call ui.notice("warning", "clock-outline", "The photo is dated before the dispatch") %}
  <p>The capture time comes from the dealer’s phone, whose clock may be wrong.</p>
  {% endcall %}
  {% elif upload_delay < -CLOCK_TOLERANCE %}
  {% call ui.notice("warning", "clock-outline", "The photo is dated after it was received") %}
  <p>The clock of the dealer’s phone is wrong.</p>
  {% endcall %}
  {% elif upload_delay > CLOCK_TOLERANCE %}
  {% call ui.notice("primary", "clock-outline", "Received " ~ upload_delay | duration ~ " after the photo") %}
  <p>The app keeps a proof on the phone until it has a network.</p>
  {% endcall %}
  {% endif %}
</section>
