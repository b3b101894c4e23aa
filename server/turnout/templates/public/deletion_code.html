{% extends "layout.html" %}
{% from "forms.html" import render_field %}
{% set section = "delete-account" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p class="lead">If <strong>{{ email }}</strong> has an account, a 6-digit code is on its way.</p>
<form class="card stack" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  {{ render_field("code", "Code", error, "Deleting your account can't be undone.", inputmode="numeric", autocomplete="one-time-code", pattern="[0-9]{6}", maxlength=6) }}
  <button class="button danger">Delete my account</button>
  <a class="button" href="/delete-account">Ask for a new code</a>
</form>
{% endblock %}
