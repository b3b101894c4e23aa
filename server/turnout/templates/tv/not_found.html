{% extends "tv/layout.html" %}
{% from "tv/macros.html" import render_notice %}
{% block title %}Display not found{% endblock %}
{% block body %}
<main>
  {{ render_notice("Nothing to show here", "Check the address on the event's Rounds screen in Turnout.") }}
</main>
{% endblock %}
