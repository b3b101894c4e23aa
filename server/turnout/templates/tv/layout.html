{% extends "base.html" %}
{% block html_attributes %}data-theme="dark"{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<link rel="stylesheet" href="/static/tv.css">
{% endblock %}
