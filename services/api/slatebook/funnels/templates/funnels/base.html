{% extends "public/base.html" %}
{% load static %}
{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{% static 'funnels/form.css' %}">
  {% block metadata %}{% endblock %}
{% endblock %}
{% block body %}
  <main class="page lead-page">
    {% if business_name %}
      <header class="brand">
        {% include "public/brand_mark.html" %}
        <span dir="auto">{{ business_name }}</span>
      </header>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
