{% extends "public/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block body %}
  <main class="page">
    <section class="card notice result">
      <span class="result-icon">
        <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="10"/>
          <path d="M12 8v4M12 16h.01"/>
        </svg>
      </span>
      <h1>{{ heading }}</h1>
      <p class="secondary">{{ text }}</p>
    </section>
  </main>
{% endblock %}
