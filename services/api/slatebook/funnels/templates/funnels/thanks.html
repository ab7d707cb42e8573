{% extends "funnels/base.html" %}
{% block title %}Thank you · {{ business_name }}{% endblock %}
{% block content %}
  <section class="card result">
    <span class="result-icon is-success">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>
    </span>
    <h1>Thank you</h1>
    <p class="secondary">Your enquiry is with <bdi>{{ business_name }}</bdi>. We’ll be in touch soon.</p>
    <a class="outline-button" href="{% url 'lead-form' slug %}">Send another enquiry</a>
  </section>
{% endblock %}
