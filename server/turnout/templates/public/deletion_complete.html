{% extends "layout.html" %}
{% set section = "delete-account" %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
<p class="lead">
  Your personal data is erased and your devices are signed out. You can sign up again with the same
  address whenever you like.
</p>
{% endblock %}
