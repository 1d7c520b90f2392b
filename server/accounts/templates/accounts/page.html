<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0a0a0a" />
    <title>{% block title %}{% endblock %} – Docktally</title>
    <style nonce="{{ nonce }}">
      {% include "accounts/page.css" %}
    </style>
  </head>
  <body>
    <header>{% include "accounts/logo.svg" %} Docktally</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
