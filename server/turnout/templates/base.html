<!doctype html>
<html lang="en" {% block html_attributes %}{% endblock %}>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} · Turnout</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/theme.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
