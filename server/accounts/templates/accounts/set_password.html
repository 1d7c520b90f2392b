{% extends "accounts/page.html" %}

{% block title %}Choose your password{% endblock %}

{% block content %}
  <h1>Choose your password</h1>
  <p>You will use it to sign in as <strong>{{ user.email }}</strong>.</p>
  <form method="post" action="{% url 'set-password' %}">
    <input type="hidden" name="code" value="{{ secret }}" />
    {# Tells a password manager which account the password belongs to. #}
    <input type="email" autocomplete="username" value="{{ user.email }}" hidden />
    {% for field in form %}
      <div>
        {{ field.label_tag }}
        {{ field }}
        {{ field.errors }}
        {% if field.help_text %}
          <p class="helptext" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
        {% endif %}
      </div>
    {% endfor %}
    <button>Save password</button>
  </form>
{% endblock %}
