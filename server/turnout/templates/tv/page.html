{% extends "tv/layout.html" %}
{% from "tv/macros.html" import render_name, render_notice, render_panel, render_ranked_name %}
{% block title %}{{ event.title }}{% endblock %}
{% block head %}
{{ super() }}
<script src="/static/tv.js" defer></script>
{% endblock %}
{% block body %}
<header>
  <img src="/static/logo.svg" alt="Turnout">
  <div class="event">
    <h1>{{ event.title }}</h1>
    <p>
      <span class="offline">Reconnecting…</span>
      {{ store_name }} · {{ standings | length }} {{ "player" if standings | length == 1 else "players" }}
    </p>
  </div>
  {% if round %}
  <div class="round">
    <strong>{{ round.title }}</strong>
    <p>{{ round.table_count - round.undecided_table_count }} of {{ round.table_count }} reported</p>
  </div>
  {% if round.undecided_table_count %}
  <div class="timer {{ 'paused' if round.is_paused else '' }}" role="timer" data-seconds="{{ round.remaining_seconds }}">
    <span>{{ "Paused" if round.is_paused else "Time left" }}</span>
    <strong></strong>
  </div>
  {% endif %}
  {% endif %}
</header>
<main>
  {% if round %}
  {% call(seat) render_panel("pairings", "Find your table", round.seats, 2) %}
  <li class="{{ 'decided' if seat.match.is_decided else '' }}">
    <span class="number">{{ "–" if seat.match.is_bye else seat.match.table_number }}</span>
    <span class="names">
      {{ render_name(seat.player.pairing_name, seat.player) }}
      <span class="opponents">
        {% if seat.match.is_bye %}has a bye{% else %}vs {% endif %}
        {% for opponent in seat.opponents %}<bdi>{{ opponent.pairing_name }}</bdi>{{ "" if loop.last else ", " }}{% endfor %}
      </span>
    </span>
    {% if seat.match.is_decided %}<span class="check" role="img" aria-label="Reported"></span>{% endif %}
  </li>
  {% endcall %}
  {% if has_played_match %}
  {% call(player) render_panel("standings", "Standings", standings, 1) %}
  <li>
    {{ render_ranked_name(player.rank, player.pairing_name, player) }}
    <span class="points">{{ player.match_points }} <small>pts</small></span>
  </li>
  {% endcall %}
  {% endif %}
  {% elif final_standings %}
  {% call(player) render_panel("results", "Final results", final_standings, 2) %}
  <li>
    {{ render_ranked_name(player.placement, player.display_name, player) }}
    <span class="xp">{{ "" if player.is_guest else "+{:,} XP".format(player.xp_awarded) }}</span>
  </li>
  {% endcall %}
  {% elif event.state == "cancelled" %}
  {{ render_notice("This event was cancelled", "Ask at the counter about the next one.") }}
  {% elif event.state == "finalized" %}
  {{ render_notice("This event has finished", "Ask at the counter about the next one.") }}
  {% else %}
  {{ render_notice("Pairings will appear here", "Show your QR code at the counter to check in.") }}
  {% endif %}
</main>
{% endblock %}
