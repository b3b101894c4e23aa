{% extends "layout.html" %}
{% import "admin/macros.html" as macros %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin.css">
{% endblock %}
{% block width %}{% endblock %}
{% block navigation %}
<nav class="tabs" aria-label="Main">
  {% for name in ["stores", "reports", "games", "activity"] %}
  <a href="/admin/{{ name }}" {% if name == section %}aria-current="page"{% endif %}>
    {{ name | capitalize }}
    {% if open_counts.get(name) %}<span class="count">{{ open_counts[name] }}</span>{% endif %}
  </a>
  {% endfor %}
</nav>
<div class="cluster account">
  <span class="caption">{{ admin_email }}</span>
  {{ macros.render_action("/admin/sign-out", "Sign out", csrf_token) }}
</div>
{% endblock %}
{% block notice %}
{% if completed_action %}
<p class="notice" role="status">{{ macros.format_label(completed_action) }}.</p>
{% endif %}
{% endblock %}
