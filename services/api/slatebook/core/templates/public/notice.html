{% extends "public/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block body %}
  <main class="page">
    <section class="card notice">
      <h1>{{ heading }}</h1>
      <p class="secondary">{{ text }}</p>
    </section>
  </main>
{% endblock %}
