{% extends "funnels/base.html" %}
{% block title %}This form isn’t available{% endblock %}
{% block content %}
  <section class="card notice result">
    <span class="result-icon">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20"/>
      </svg>
    </span>
    <h1>This form isn’t available</h1>
    <p class="secondary">The link may be mistyped or out of date. Ask the studio for a new one.</p>
  </section>
{% endblock %}
