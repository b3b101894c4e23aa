{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% set section = "activity" %}
{% block title %}Activity{% endblock %}
{% block content %}
{% if page.rows %}
{{ macros.render_audit_entries(page.rows) }}
{% else %}
{{ macros.render_empty_state("No activity yet", "Every approval, suspension, game edit and handled report is recorded here.") }}
{% endif %}
{{ macros.render_pagination(page) }}
{% endblock %}
