<section class="card">
  <h2>{{ points_title if earns_points else "Steel" }}</h2>
  <ul class="rows">
    {% for line in review.lines %}
    <li class="row">
      <div class="identity">
        {{ ui.product_tile(line.product_line) }}
        <div>
          <strong>{{ line.product_name }} {{ line.spec }}</strong>
          <small>{{ line.quantity_kg | weight }} × {{ line.points_per_tonne | number }} per tonne</small>
        </div>
      </div>
      {% if earns_points %}<div class="row-end">{{ line.points | number }}</div>{% endif %}
    </li>
    {% endfor %}
  </ul>
  {% if earns_points %}
  <dl class="facts totals">
    {% for party in [review.requester, review.dealer] %}
    <div>
      <dt>
        <strong>{{ ui.display_name(party.name) }}</strong>
        <small>
          {% if party.user.deleted_at and not party.points %}A deleted account earns nothing
          {% else %}{{ review.base_points | number }} × {{ party.multiplier | number }} ({{ party.tier | capitalize }})
          {% endif %}
        </small>
      </dt>
      <dd class="{{ 'credit' if order.status == 'completed' else '' }}">{{ party.points | signed }}</dd>
    </div>
    {% endfor %}
  </dl>
  {% endif %}
</section>
