{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{% static 'public/tokens.generated.css' %}">
    <link rel="stylesheet" href="{% static 'public/base.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
