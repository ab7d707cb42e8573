{% extends "emails/base.html" %}
{% block content %}
  {% include "emails/heading.html" with heading="Appointment "|add:state %}
  <p style="margin:0">Hi {{ appointment.contact.first_name|default:appointment.contact.full_name }},</p>
  <p style="margin:12px 0 0">Your appointment with {{ sender_name }} has been {{ state }}.</p>
  <div style="margin:16px 0;padding:16px;background:{% if state == 'cancelled' %}#EAEFF5{% else %}#F0F7FF{% endif %};border-radius:14px">
    <p style="margin:0;font-size:17px;font-weight:600">{{ appointment.service.name }}</p>
    <p style="margin:4px 0 0{% if state == 'cancelled' %};text-decoration:line-through{% endif %}">{{ when }}</p>
    {% if appointment.address %}<p style="margin:4px 0 0;color:#566173">{{ appointment.address|linebreaksbr }}</p>{% endif %}
  </div>
  <p style="margin:0;color:#566173">Open the attached file to {% if state == "cancelled" %}remove it from{% elif state == "updated" %}update it in{% else %}add it to{% endif %} your calendar.</p>
{% endblock %}
{% block footer %}If you have a question, reply to this e-mail.{% endblock %}
