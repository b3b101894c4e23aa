{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% from "forms.html" import render_field %}
{% set section = "stores" %}
{% set path = "/admin/stores/%s" % store.id %}
{% block title %}{{ store.name }}{% endblock %}
{% block actions %}
<div class="cluster">
  {% if store.status != "suspended" %}
  {% call macros.render_confirmed_action(path ~ "/suspend", "Suspend store", "Suspend this store?", csrf_token) %}
  <p class="muted">Players will no longer find it. Its future events are cancelled for good, and their players are told.</p>
  {{ render_field("reason", "Reason", hint="The store's organizers will read this.", maxlength=300) }}
  {% endcall %}
  {% elif store.owner_user_id %}
  {{ macros.render_action(path ~ "/restore", "Restore store", csrf_token, "primary") }}
  {% endif %}
  {% if store.status == "pending" %}
  {{ macros.render_action(path ~ "/approve", "Approve store", csrf_token, "primary") }}
  {% endif %}
</div>
{% endblock %}
{% block content %}
<dl class="card rows facts">
  <div><dt>Status</dt><dd><span class="tag {{ store.status }}">{{ store.status | capitalize }}</span></dd></div>
  <div><dt>Address</dt><dd>{{ store.address }}</dd></div>
  <div><dt>Map position</dt><dd>{{ "%.5f, %.5f" % (store.lat, store.lng) }}</dd></div>
  <div><dt>Hours</dt><dd class="multiline">{{ store.hours }}</dd></div>
  <div><dt>Time zone, currency</dt><dd>{{ store.time_zone }}, {{ store.currency }}</dd></div>
  <div><dt>Submitted</dt><dd>{{ macros.render_time(store.created_at) }}</dd></div>
</dl>

<h2>Organizers</h2>
<ul class="card rows">
  {% for organizer in organizers %}
  <li class="spread">
    <p><strong>{{ organizer.email }}</strong> <span class="caption">{{ "Owner" if organizer.id == store.owner_user_id else "Staff" }}</span></p>
    {% if organizer.email_confirmed_at %}
    <span class="tag approved">Email confirmed</span>
    {% else %}
    <span class="tag pending">Email not confirmed</span>
    {% endif %}
  </li>
  {% else %}
  <li class="muted">The last organizer deleted their account, so this store can't be restored.</li>
  {% endfor %}
</ul>

<h2>Next events</h2>
<ul class="card rows">
  {% for event in events %}
  <li class="spread">
    <strong>{{ event.title }}</strong>
    <p class="caption">{{ event.registered_count }} of {{ event.capacity }} seats · {{ macros.render_time(event.starts_at) }}</p>
  </li>
  {% else %}
  <li class="muted">No upcoming events.</li>
  {% endfor %}
</ul>

{% if history.rows %}
<h2>History</h2>
{{ macros.render_audit_entries(history.rows) }}
{% endif %}
{% endblock %}
