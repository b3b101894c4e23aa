{% macro render_notice(heading, text) %}
<section class="notice">
  <img src="/static/logo.svg" alt="">
  <h2>{{ heading }}</h2>
  <p>{{ text }}</p>
</section>
{% endmacro %}

{# Splits `items` into pages, which tv.js shows in turn. The caller renders one item. #}
{% macro render_panel(name, heading, items, column_count) %}
{% set pages = items | batch(12 * column_count) | list %}
<section class="panel {{ name }}">
  {% for page in pages %}
  <div class="page" {{ "hidden" if not loop.first else "" }}>
    <h2>
      {{ heading }}
      {% if pages | length > 1 %}<small>Page {{ loop.index }} of {{ pages | length }}</small>{% endif %}
    </h2>
    <ol class="{{ 'two-columns' if column_count > 1 and items | length > 12 else '' }} {{ 'large' if items | length <= 8 else '' }}">
      {% for item in page %}{{ caller(item) }}{% endfor %}
    </ol>
  </div>
  {% endfor %}
</section>
{% endmacro %}

{# The "#2" that `listed_name` can add has its own element, so a truncated name keeps it. #}
{% macro render_name(listed_name, player) %}
<bdi class="name">{{ player.display_name }}</bdi>
<bdi class="name-suffix">{{ listed_name.removeprefix(player.display_name) }}</bdi>
{% endmacro %}

{% macro render_ranked_name(rank, listed_name, player) %}
<span class="number rank-{{ rank }}">{{ rank }}</span>
<span class="names">{{ render_name(listed_name, player) }}</span>
{% if player.wins is not none %}
<span class="record">{{ player.wins }}–{{ player.losses or 0 }}–{{ player.draws or 0 }}</span>
{% endif %}
{% endmacro %}
