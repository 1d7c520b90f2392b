{% extends "accounts/page.html" %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
  <h1>This link no longer works</h1>
  <p>It has been used, it has expired, or a newer e-mail has replaced it.</p>
  <section>
    <h2>Already saved your password?</h2>
    <p>Open the Docktally app and sign in.</p>
  </section>
  <section>
    <h2>Need a new link?</h2>
    <p>Tap <strong>Forgot password?</strong> in the app, or ask your administrator.</p>
  </section>
{% endblock %}
