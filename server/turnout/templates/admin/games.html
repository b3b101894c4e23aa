{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% set section = "games" %}
{% block title %}Games{% endblock %}
{% block actions %}
<div class="cluster">
  {{ macros.render_search("Game name", query.search) }}
  <a class="button primary" href="/admin/games/new">Add game</a>
</div>
{% endblock %}
{% block content %}
{% if page.rows %}
<ul class="card rows">
  {% for (game,) in page.rows %}
  <li class="spread linked-row">
    <a href="/admin/games/{{ game.id }}/edit">{{ game.name }}</a>
    <span class="cluster">
      {% if game.is_featured %}<span class="tag featured">Featured</span>{% endif %}
      <span class="tag {{ game.category }}">{{ macros.category_labels[game.category] }}</span>
    </span>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ macros.render_empty_state("No game matches", "Try another search, or add the game.") }}
{% endif %}
{{ macros.render_pagination(page, search=query.search) }}
{% endblock %}
