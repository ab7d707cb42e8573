{% extends "emails/base.html" %}
{% block content %}
  {% if video_url %}{% include "emails/poster.html" with url=video_url poster_url=video_url|add:"/poster" %}{% endif %}
  <p style="margin:0" dir="auto">{{ body|linebreaksbr }}</p>
  {% if video_url %}{% include "emails/button.html" with url=video_url label="Watch the video" %}{% endif %}
{% endblock %}
{% block footer %}Reply to this e-mail to answer {{ sender_name }}.{% endblock %}
