{% set category_labels = {"tcg": "Trading card", "board": "Board game", "miniatures": "Miniatures", "other": "Other"} %}

{% macro format_label(value) %}{{ value | replace("_", " ") | capitalize }}{% endmacro %}

{% macro render_time(instant) -%}
<time datetime="{{ instant.isoformat(timespec='seconds') }}">{{ instant.day }} {{ instant.strftime("%b %Y, %H:%M") }} UTC</time>
{%- endmacro %}

{% macro render_csrf_input(csrf_token) %}
<input type="hidden" name="csrfToken" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_action(path, label, csrf_token, variant="") %}
<form method="post" action="{{ path }}">
  {{ render_csrf_input(csrf_token) }}
  <button class="button {{ variant }}">{{ label }}</button>
</form>
{% endmacro %}

{# A button that opens a confirmation, whose content is the body of the call. #}
{% macro render_confirmed_action(path, label, question, csrf_token) %}
<button class="button destructive" popovertarget="{{ path }}">{{ label }}</button>
<dialog id="{{ path }}" class="card" aria-label="{{ question }}" popover>
  <form class="stack" method="post" action="{{ path }}">
    {{ render_csrf_input(csrf_token) }}
    <h2>{{ question }}</h2>
    {{ caller() }}
    <button class="button danger">{{ label }}</button>
    <button class="button" type="button" popovertarget="{{ path }}">Go back</button>
  </form>
</dialog>
{% endmacro %}

{# Keyword arguments are further query parameters to keep. #}
{% macro render_search(label, text) %}
<form class="search" role="search">
  {% for name, value in kwargs.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <input type="search" name="search" value="{{ text }}" maxlength="100" placeholder="{{ label }}" aria-label="{{ label }}">
  <button class="button">Search</button>
</form>
{% endmacro %}

{# Keyword arguments are further query parameters to keep. #}
{% macro render_pagination(page) %}
{% if page.number > 1 or page.has_next %}
<nav class="cluster pagination" aria-label="Pages">
  {% if page.number > 1 %}
  <a class="button" href="?{{ dict(kwargs, page=page.number - 1) | urlencode }}">Previous</a>
  {% endif %}
  <span class="muted">Page {{ page.number }}</span>
  {% if page.has_next %}
  <a class="button" href="?{{ dict(kwargs, page=page.number + 1) | urlencode }}">Next</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro render_empty_state(heading, text) %}
<div class="card empty-state">
  <img src="/static/logo.svg" alt="">
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
</div>
{% endmacro %}

{% macro render_audit_entries(rows) %}
<ul class="card rows">
  {% for entry, admin_email in rows %}
  <li class="spread">
    <div>
      <p><strong>{{ format_label(entry.action) }}</strong> · <bdi>{{ entry.subject_name }}</bdi></p>
      {% if entry.note %}
      <p class="caption">{{ entry.note }}</p>
      {% endif %}
    </div>
    <p class="caption">{{ admin_email or "Command line" }} · {{ render_time(entry.created_at) }}</p>
  </li>
  {% endfor %}
</ul>
{% endmacro %}
