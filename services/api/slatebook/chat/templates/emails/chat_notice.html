{% extends "emails/base.html" %}
{% block content %}
  <p style="margin:0 0 16px;font-size:20px;line-height:26px;font-weight:600">{{ subject }}</p>
  {% if poster_url %}
    <a href="{{ url }}"><img src="{{ poster_url }}" alt="Watch the video" width="470" style="display:block;width:100%;max-height:360px;object-fit:cover;margin:0 0 12px;border:0;border-radius:14px"></a>
  {% endif %}
  <p style="margin:0;padding:12px 14px;background:#F0F7FF;border-radius:18px 18px 18px 6px" dir="auto">{{ body|truncatechars:280|linebreaksbr }}</p>
  {% include "emails/button.html" with label=poster_url|yesno:"Watch and reply,Open the chat" %}
{% endblock %}
{% block footer %}Anyone with this link can read your chat, so please don’t forward this e-mail. To stop these e-mails, tap the bell in the chat.{% endblock %}
