<section class="card">
  <h2>Timeline</h2>
  <ol class="timeline">
    {% for event in review.events %}
    {% set tone, icon, label = labels.ORDER_STATUSES[event.status] %}
    {% set is_late_pod = not loop.first and loop.previtem.status == event.status %}
    {% set is_flagged_pod = event.action == "submit_pod" and event.status == "flagged" %}
    <li>
      <span class="marker {{ tone }}">{{ ui.icon(icon) }}</span>
      <div>
        <strong>{{ "Proof received" if is_late_pod else "Proof received and flagged" if is_flagged_pod else label }}</strong>
        <small>{{ operator_names.get(event.action, labels.ACTORS[event.actor]) }} · {{ event.created_at | time }}</small>
        {% if event.reason %}<q>{{ event.reason }}</q>{% endif %}
      </div>
    </li>
    {% endfor %}
  </ol>
</section>
