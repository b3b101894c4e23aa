{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% set section = "stores" %}
{% block title %}Stores{% endblock %}
{% block actions %}{{ macros.render_search("Store or owner", query.search, status=query.status) }}{% endblock %}
{% block content %}
<nav class="tabs underlined" aria-label="Status">
  {% for status, store_count in counts_by_status.items() %}
  <a href="?{{ {'status': status, 'search': query.search} | urlencode }}" {% if status == query.status %}aria-current="page"{% endif %}>
    {{ status | capitalize }} <span class="caption">{{ store_count }}</span>
  </a>
  {% endfor %}
</nav>
{% if page.rows %}
<ul class="card rows">
  {% for store, owner_email in page.rows %}
  <li class="spread linked-row">
    <div class="media">
      <span class="initial" aria-hidden="true">{{ store.name[0] | upper }}</span>
      <div>
        <a href="/admin/stores/{{ store.id }}">{{ store.name }}</a>
        <p class="caption">{{ store.address }}</p>
      </div>
    </div>
    <p class="caption">{{ owner_email or "No organizer" }} · {{ macros.render_time(store.created_at) }}</p>
  </li>
  {% endfor %}
</ul>
{% elif query.search %}
{{ macros.render_empty_state("No %s store matches" % query.status, "Try another search, or another status.") }}
{% else %}
{{ macros.render_empty_state("No %s stores" % query.status, "A store starts as pending when its organizer sets it up in the app.") }}
{% endif %}
{{ macros.render_pagination(page, status=query.status, search=query.search) }}
{% endblock %}
