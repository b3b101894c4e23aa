{% extends "layout.html" %}
{% set section = "support" %}
{% block title %}Support{% endblock %}
{% block content %}
<p class="lead">For an event's fees, prizes or results, ask the store that runs it. For the app or your account, ask us.</p>
<section class="card spread">
  <div>
    <h2>Contact us</h2>
    <p class="muted">{{ support_email or "Use the developer contact on Turnout's page in your app store." }}</p>
  </div>
  {% if support_email %}
  <a class="button primary" href="mailto:{{ support_email }}">Write an email</a>
  {% endif %}
</section>

<h2>Common questions</h2>
<dl class="card rows">
  {% for question, answer in [
    ("I forgot my password", "Ask for a reset on the sign-in screen. We'll email you a 6-digit code."),
    ("My code didn't arrive", "Check your spam, then ask for a new code. Only the latest one works."),
    ("There's no signal at the store", "Your QR code works offline. The store can also check you in by name."),
    ("A notification came late", "While the app is closed, your phone decides when it checks for news. Confirm your email address in Settings and we'll also email you new seats, time changes and cancellations."),
    ("My store is still pending", "We review every store. You can publish events now; players see them once it's approved."),
    ("I saw something that shouldn't be there", "Report the event, name or photo in the app. They won't learn who reported it."),
  ] %}
  <div>
    <dt>{{ question }}</dt>
    <dd class="muted">{{ answer }}</dd>
  </div>
  {% endfor %}
</dl>
{% endblock %}
