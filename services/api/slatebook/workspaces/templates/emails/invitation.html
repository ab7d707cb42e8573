{% extends "emails/base.html" %}
{% load tz %}
{% block content %}
  <p style="margin:0;font-size:20px;line-height:26px;font-weight:600">Join {{ member.workspace.name }}</p>
  <p style="margin:12px 0 0">{{ member.inviter_name }} invited you to the team on Slatebook, the app where they run their clients, projects and bookings.</p>
  <ol style="margin:16px 0;padding-left:20px">
    <li>Open the Slatebook app on your phone or tablet.</li>
    <li>Sign in as <strong>{{ member.email }}</strong>.</li>
    <li>Accept the invitation.</li>
  </ol>
  <p style="margin:0;color:#566173">The invitation is open until {{ member.invitation_expires_at|timezone:member.timezone|date:"j F" }}.</p>
{% endblock %}
{% block footer %}If you weren’t expecting it, you can ignore this e-mail.{% endblock %}
