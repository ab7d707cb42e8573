{% extends "emails/base.html" %}
{% load tz %}
{% block content %}
  {% include "emails/heading.html" with heading="Join "|add:member.workspace.name %}
  <p style="margin:0">{{ member.inviter_name }} invited you to the team on Slatebook, the app where they run their clients, projects and bookings.</p>
  <ol style="margin:16px 0;padding:16px 16px 16px 36px;background:#F0F7FF;border-radius:14px">
    <li>Open the Slatebook app on your phone or tablet.</li>
    <li style="margin:8px 0">Sign in as <strong>{{ member.email }}</strong>.</li>
    <li>Accept the invitation.</li>
  </ol>
  <p style="margin:0;color:#566173">The invitation is open until {{ member.invitation_expires_at|timezone:member.timezone|date:"j F" }}.</p>
{% endblock %}
{% block footer %}If you weren’t expecting this, you can ignore it.{% endblock %}
