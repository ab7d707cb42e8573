{% extends "public/base.html" %}
{% load static %}
{% block title %}A video from {{ business_name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'messaging/video.css' %}">{% endblock %}
{% block body %}
  <main class="page video-page">
    <header class="brand">
      {% include "public/brand_mark.html" %}
      <span dir="auto">{{ business_name }}</span>
    </header>
    <h1>A video for you</h1>
    <video src="{{ playback_url }}" poster="{{ poster_url }}" preload="metadata" controls playsinline></video>
    <p class="secondary">To answer, reply to the e-mail or text that brought you here.</p>
  </main>
{% endblock %}
