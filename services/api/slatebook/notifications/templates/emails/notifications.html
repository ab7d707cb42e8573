{% extends "emails/base.html" %}
{% block content %}
  {% include "emails/heading.html" with heading="New for you" %}
  {% for item in items %}
    <div style="margin:0 0 12px;padding:12px 16px;background:#F0F7FF;border-radius:14px">
      <p style="margin:0;font-weight:600">{{ item.title }}</p>
      {% if item.detail %}<p style="margin:4px 0 0;color:#566173">{{ item.detail|linebreaksbr }}</p>{% endif %}
    </div>
  {% endfor %}
  {% if unlisted_count %}<p style="margin:0 0 12px">And {{ unlisted_count }} more.</p>{% endif %}
  <p style="margin:0;color:#566173">Open {{ workspace_name }} in Slatebook to follow up.</p>
{% endblock %}
{% block footer %}Choose which e-mails you get in the app, under Settings, Notifications.{% endblock %}
