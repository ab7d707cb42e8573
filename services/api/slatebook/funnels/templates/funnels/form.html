{% extends "funnels/base.html" %}
{% block title %}{% if alert %}Not sent · {% endif %}Enquire · {{ business_name }}{% endblock %}
{% block metadata %}
  <meta property="og:title" content="Enquire · {{ business_name }}">
  <meta property="og:description" content="Tell us about your film, and we’ll get back to you.">
{% endblock %}
{% block content %}
  <h1>Tell us about your film</h1>
  <p class="intro secondary">Share a few details, and we’ll get back to you.</p>
  <form class="card lead-form" method="post" action="{% url 'lead-form' slug %}" novalidate>
    {% if alert %}
      <p class="alert" role="alert">
        <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="10"/>
          <path d="M12 8v4M12 16h.01"/>
        </svg>
        {{ alert }}
      </p>
    {% endif %}
    {% include "funnels/field.html" with field=form.name %}
    <div class="field-pair">
      {% include "funnels/field.html" with field=form.email %}
      {% include "funnels/field.html" with field=form.phone %}
    </div>
    {% include "funnels/field.html" with field=form.event_date is_optional=True %}
    {% include "funnels/field.html" with field=form.message is_optional=True %}
    <label class="honeypot" aria-hidden="true">
      Leave this empty <input name="{{ honeypot_field }}" tabindex="-1" autocomplete="off">
    </label>
    <button class="button" type="submit">Send enquiry</button>
  </form>
  <p class="footnote">Your details go to <bdi>{{ business_name }}</bdi>, so that we can reply.</p>
{% endblock %}
