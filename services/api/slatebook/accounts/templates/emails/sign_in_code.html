{% extends "emails/base.html" %}
{% block content %}
  {% include "emails/heading.html" with heading="Your sign-in code" %}
  <p style="margin:0">Enter it in the app to sign in.</p>
  <p style="margin:16px 0;padding:16px 0;background:#F0F7FF;border-radius:14px;font-size:32px;line-height:38px;font-weight:600;letter-spacing:6px;text-align:center">{{ code }}</p>
  <p style="margin:0;color:#566173">It works once, for 10 minutes.</p>
{% endblock %}
{% block footer %}If you didn’t ask for it, you can ignore this e-mail.{% endblock %}
