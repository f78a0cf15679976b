{% if review.diagram %}
{% set site, capture = review.diagram.site, review.diagram.capture %}
{% set has_exceeded_limit = "distance_exceeded" in order.flag_reasons or "low_accuracy" in order.flag_reasons %}
{% set position = pod.distance_m | distance(MAX_DISTANCE_M) ~ " " ~ review.diagram.direction if pod.distance_m >= 1 else "on the pin" %}
<figure class="diagram {{ 'danger' if pod.is_mock_location else 'warning' if has_exceeded_limit else 'success' }}">
  <svg viewBox="-140 -128 280 256" role="img" aria-label="The photo’s position relative to the site: {{ position }}">
    <g class="compass"><path d="M120-116l6 16-6-4-6 4z"/><text x="120" y="-86">N</text></g>
    <circle class="limit" cx="{{ site.x }}" cy="{{ site.y }}" r="{{ site.radius }}"/>
    <circle class="accuracy" cx="{{ capture.x }}" cy="{{ capture.y }}" r="{{ capture.radius }}"/>
    <line x1="{{ site.x }}" y1="{{ site.y }}" x2="{{ capture.x }}" y2="{{ capture.y }}"/>
    <rect class="site" x="{{ site.x - 8 }}" y="{{ site.y - 8 }}" width="16" height="16" rx="4"/>
    <circle class="capture" cx="{{ capture.x }}" cy="{{ capture.y }}" r="6"/>
  </svg>
  <figcaption>
    <span class="key site-key">Site pin, with its {{ MAX_DISTANCE_M }} m limit</span>
    <span class="key capture-key">Photo, {{ position }}</span>
    {% if capture.radius > 8 %}<span class="key accuracy-key">Its GPS accuracy</span>{% endif %}
  </figcaption>
</figure>
{% else %}
<div class="diagram neutral">{{ ui.empty_state("map-marker-off", "No position", "There is no pin to draw.") }}</div>
{% endif %}
