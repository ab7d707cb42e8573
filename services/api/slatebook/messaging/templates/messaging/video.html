{% extends "public/base.html" %}
{% load static %}
{% block title %}A video from {{ business_name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'messaging/video.css' %}">{% endblock %}
{% block body %}
  <main class="page video-page">
    <h1>{{ business_name }}</h1>
    <p class="secondary">sent you a video</p>
    <video src="{{ playback_url }}" poster="{{ poster_url }}" preload="metadata" controls playsinline></video>
  </main>
{% endblock %}
