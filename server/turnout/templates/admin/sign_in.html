{% extends "layout.html" %}
{% from "admin/macros.html" import render_csrf_input %}
{% from "forms.html" import render_field %}
{% block title %}Back office{% endblock %}
{% block navigation %}{% endblock %}
{% block width %}single-form{% endblock %}
{% block content %}
<p class="lead">For Turnout staff. Players and stores sign in with the app.</p>
<form class="card stack" method="post" action="/admin/sign-in">
  {{ render_csrf_input(csrf_token) }}
  {{ render_field("email", "Email", type="email", value=email, autocomplete="username") }}
  {{ render_field("password", "Password", error, type="password", autocomplete="current-password") }}
  <button class="button primary">Sign in</button>
</form>
{% endblock %}
