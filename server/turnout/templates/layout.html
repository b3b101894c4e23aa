{% extends "base.html" %}
{% block head %}
<link rel="stylesheet" href="/static/controls.css">
<link rel="stylesheet" href="/static/pages.css">
{% endblock %}
{% block body %}
<header class="site-header">
  <span class="brand"><img src="/static/logo.svg" alt="">Turnout</span>
  {% block navigation %}
  <nav class="tabs" aria-label="Main">
    {% for name, label in [("privacy", "Privacy"), ("support", "Support"), ("delete-account", "Delete account")] %}
    <a href="/{{ name }}" {% if name == section | default(None) %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  {% endblock %}
</header>
<main class="stack {% block width %}narrow{% endblock %}">
  {% block notice %}{% endblock %}
  <div class="spread">
    <h1>{{ self.title() }}</h1>
    {% block actions %}{% endblock %}
  </div>
  {% block content required %}{% endblock %}
</main>
{% endblock %}
