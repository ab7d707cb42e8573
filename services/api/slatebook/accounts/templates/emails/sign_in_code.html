{% extends "emails/base.html" %}
{% block content %}
  <p style="margin:0">Enter this code in the app to sign in.</p>
  <p style="margin:16px 0;font-size:34px;line-height:40px;font-weight:600;letter-spacing:6px">{{ code }}</p>
  <p style="margin:0;color:#566173">It works once, for 10 minutes.</p>
{% endblock %}
{% block footer %}If you didn’t ask for it, you can ignore this e-mail.{% endblock %}
