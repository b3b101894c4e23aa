{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% set section = "reports" %}
{% set actions_by_target_type = {
  "event": ("Cancel event", "Cancel this event?", "Its players and its store are told. This can't be undone."),
  "player_name": ("Reset name", "Reset this name?", "The player is told and asked to choose another."),
  "player_photo": ("Remove photo", "Remove this photo?", "The photo is deleted and the player is told."),
} %}
{% block title %}Reports{% endblock %}
{% block content %}
{% for target in page.rows %}
{% set event, store, player = target.Event, target.Store, target.User %}
{% set path = "/admin/reports/%s/%s" % (target.target_type, target.target_id) %}
<article class="card report">
  <div class="stack compact">
    <p><span class="tag">{{ macros.format_label(target.target_type) }}</span></p>
    {% if event %}
    <h2>{{ event.title }}</h2>
    <p class="caption">
      <a href="/admin/stores/{{ store.id }}">{{ store.name }}</a> · {{ event.format }} ·
      {{ macros.format_label(event.state) }} · {{ macros.render_time(event.starts_at) }}
    </p>
    <p class="multiline">{{ event.description }}</p>
    {% else %}
    <h2>{{ player.display_name or "No name" }}</h2>
    {% if target.target_type == "player_photo" and player.avatar_id %}
    <img src="{{ build_avatar_url(player.avatar_id) }}" alt="The player's current photo">
    {% elif target.target_type == "player_photo" %}
    <p class="muted">This player has no photo now.</p>
    {% endif %}
    {% endif %}
  </div>
  <div class="stack compact">
    <p class="caption">
      <strong>{{ target.report_count }} {{ "report" if target.report_count == 1 else "reports" }}</strong>
      since {{ macros.render_time(target.first_reported_at) }}
    </p>
    {% for reason in target.reasons[:5] %}
    <blockquote class="multiline">{{ reason }}</blockquote>
    {% endfor %}
    <div class="cluster">
      {{ macros.render_action(path ~ "/dismiss", "Dismiss", csrf_token) }}
      {% if not event or event.state in cancellable_states %}
      {% set label, question, consequence = actions_by_target_type[target.target_type] %}
      {% call macros.render_confirmed_action(path ~ "/uphold", label, question, csrf_token) %}
      <p class="muted">{{ consequence }}</p>
      {% endcall %}
      {% endif %}
    </div>
  </div>
</article>
{% else %}
{{ macros.render_empty_state("No open reports", "Events, names and photos that users report in the app appear here.") }}
{% endfor %}
{{ macros.render_pagination(page) }}
{% endblock %}
