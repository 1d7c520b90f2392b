{% extends "accounts/page.html" %}

{% block title %}Password saved{% endblock %}

{% block content %}
  <h1>Password saved</h1>
  <p>You are all set, {{ user.display_name }}. You can close this page.</p>
  <section>
    <h2>Next step</h2>
    <p>Open the Docktally app and sign in as <strong>{{ user.email }}</strong>.</p>
  </section>
  <section>
    <h2>No app on your phone yet?</h2>
    <p>Ask your administrator how to install it.</p>
  </section>
{% endblock %}
