{% extends "layout.html" %}
{% set section = "privacy" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p class="lead">
  Turnout stores what it needs to get you a seat and keep your results. It shows no ads, doesn't
  track you and doesn't sell your data.
</p>

<h2>Who we are</h2>
<p>
  Turnout is run by {{ operator_identity or "the developer named on its page in your app store" }}.
  We are responsible for the data on this page. If you have a question about it,
  <a href="/support">contact us</a>. You can also complain to your data protection authority.
</p>

<h2>What we store, and for how long</h2>
<dl class="card rows facts">
  {% for name, description, retention in [
    ("Account", "Your email address and a hash of your password.", "Until you delete your account"),
    ("Profile", "Your display name, photo, favourite games, followed stores, reminder settings, personal code, calendar link and a random id for your installation of the app.", "Until you delete your account"),
    ("Progress", "Your XP, level, badges and totals per game, and any name that a store matched to you in imported standings.", "Until you delete your account"),
    ("Events", "Your registrations, check-in times, whether you paid the fee, matches and results.", "Kept without your name after deletion"),
    ("Your store", "If you run one: its name, address, map position, hours, events and the names of guests that you add.", "Kept as event history"),
    ("Sign-ins", "When each of your devices signed in.", "Until sign-out, or %d days without use" % session_days),
    ("Notifications", "The messages under the bell.", "%d days" % notification_days),
    ("Email", "Messages that are waiting to be sent to you.", "Until sent, at most %d days" % mail_days),
    ("Reports", "What you reported, and why.", "Until we have handled the report"),
    ("Abuse protection", "A count of recent attempts, under a hash of your email or network address.", "About a day"),
  ] %}
  <div>
    <dt>{{ name }}</dt>
    <dd>
      <p>{{ description }}</p>
      <span class="tag">{{ retention }}</span>
    </dd>
  </div>
  {% endfor %}
</dl>

<h2>Your location</h2>
<p>
  The app sends your position with a search, to find events and rankings near you. We never store
  it or write it to a log. Without location permission, we estimate your city from your network
  address, on our own server.
</p>

<h2>Who sees what</h2>
<ul class="stack compact">
  <li><strong>Other players</strong> see your display name, photo, level, XP and results in pairings, standings and rankings. A store can show pairings and standings on its television.</li>
  <li><strong>A store</strong> also sees your registrations for its events. It doesn't see a player's email address, but its organizers see each other's.</li>
  <li><strong>Turnout staff</strong> see reported names and photos, and the email addresses of a store's organizers.</li>
</ul>

<h2>Other services</h2>
<ul class="stack compact">
  <li><strong>Mapbox</strong> draws the map, so it receives your network address, the area that you look at, your phone's model and a random id that it uses for billing. Its location telemetry is switched off.</li>
  <li><strong>Sentry</strong> may receive a report when the app crashes or hits an error. It holds your phone's model, settings and software versions, a random id for the installation and which kinds of request failed. It holds no name, email address or position.</li>
  <li><strong>Google's ML Kit</strong> reads QR codes in a store's scanner on Android. The camera's pictures stay on the phone, but it sends Google the phone's model and figures about its use and performance.</li>
  <li><strong>Our email provider</strong> delivers the messages that we send you.</li>
</ul>

<h2>On your phone</h2>
<p>
  The app saves your events, QR codes and profile so that they work offline, and clears them when
  you sign out. It uses the camera only to scan codes and take your photo. We remove a photo's
  metadata, including where it was taken.
</p>

<h2>Your choices</h2>
<p>
  In Settings you can change your details, have your data emailed to you, or delete your account.
  You can also <a href="/delete-account">delete it without the app</a>. Deletion takes effect at
  once, and copies in backups are gone within 30 days.
</p>
{% endblock %}
