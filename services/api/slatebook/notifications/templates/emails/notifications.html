{% extends "emails/base.html" %}
{% block content %}
  {% for item in items %}
    <div style="margin:0 0 16px">
      <p style="margin:0;font-weight:600">{{ item.title }}</p>
      {% if item.detail %}<p style="margin:4px 0 0;color:#566173">{{ item.detail|linebreaksbr }}</p>{% endif %}
    </div>
  {% endfor %}
  {% if unlisted_count %}<p style="margin:0 0 16px">And {{ unlisted_count }} more.</p>{% endif %}
  <p style="margin:0;color:#566173">Open {{ workspace_name }} in Slatebook to follow up.</p>
{% endblock %}
{% block footer %}Choose which e-mails you get in the app, under Settings, Notifications.{% endblock %}
