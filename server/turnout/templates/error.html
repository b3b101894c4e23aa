{% extends "layout.html" %}
{% block title %}{{ "Page not found" if error.status_code == 404 else "That didn't work" }}{% endblock %}
{% block content %}
<p class="lead">{{ error.user_message }}</p>
<p>Use your browser's Back button to return to where you were.</p>
{% endblock %}
