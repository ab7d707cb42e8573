{% extends "emails/base.html" %}
{% block content %}
  {% include "emails/heading.html" with heading=subject %}
  {% if poster_url %}{% include "emails/poster.html" %}{% endif %}
  <p style="margin:0;padding:12px 14px;background:#F0F7FF;border-radius:18px 18px 18px 6px" dir="auto">{{ body|truncatechars:280|linebreaksbr }}</p>
  {% include "emails/button.html" with label=poster_url|yesno:"Watch and reply,Open the chat" %}
{% endblock %}
{% block footer %}Anyone with this link can read your chat, so please don’t forward this e-mail. To stop these e-mails, tap the bell in the chat.{% endblock %}
