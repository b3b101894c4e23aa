{% extends "layout.html" %}
{% from "forms.html" import render_field %}
{% set section = "delete-account" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="lead">You don't need the app. We'll email you a code to check that the account is yours.</p>
<form class="card stack" method="post" action="/delete-account">
  {{ render_field("email", "Email", error, type="email", value=email, autocomplete="email", maxlength=254) }}
  <button class="button primary">Email me a code</button>
</form>

<h2>What happens</h2>
<ul class="stack compact">
  <li>Your email address, name, photo, favourites, XP, badges and notifications are erased at once, and from backups within 30 days.</li>
  <li>Your upcoming registrations are cancelled.</li>
  <li>Past results stay in their standings as “Deleted player”.</li>
  <li>If you are a store's last organizer, the store closes and its future events are cancelled.</li>
</ul>
{% endblock %}
