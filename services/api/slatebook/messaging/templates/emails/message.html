{% extends "emails/base.html" %}
{% block content %}
  {% if video_url %}
    <a href="{{ video_url }}"><img src="{{ video_url }}/poster" alt="Play the video" width="470" style="display:block;width:100%;margin:0 0 16px;border:0;border-radius:14px"></a>
  {% endif %}
  <p style="margin:0" dir="auto">{{ body|linebreaksbr }}</p>
  {% if video_url %}{% include "emails/button.html" with url=video_url label="Watch the video" %}{% endif %}
{% endblock %}
{% block footer %}Reply to this e-mail to answer {{ sender_name }}.{% endblock %}
