{% extends "public/base.html" %}
{% load static %}
{% block title %}Chat with {{ business_name }}{% endblock %}
{% block head %}
  <meta name="robots" content="noindex, nofollow">
  <meta name="theme-color" content="#FFFDF9">
  <meta property="og:title" content="Chat with {{ business_name }}">
  <meta property="og:description" content="Your private messages and videos.">
  <link rel="stylesheet" href="{% static 'chat/page.css' %}">
  <link rel="stylesheet" href="{% static 'chat/messages.css' %}">
  <script type="module" src="{% static 'chat/main.js' %}"></script>
{% endblock %}
{% block body %}
  {% include "chat/icons.html" %}
  <main class="chat" id="chat" data-token="{{ token }}">
    <header class="chat-header">
      {% include "public/brand_mark.html" %}
      <div class="chat-title">
        <h1 dir="auto">{{ business_name }}</h1>
        <p><svg class="icon" aria-hidden="true"><use href="#icon-lock"/></svg>Private chat</p>
      </div>
      {% if notice_channel %}
        <button type="button" class="icon-button" id="mute" aria-label="Mute notices" title="Mute notices"
                aria-pressed="{{ link.is_muted|yesno:'true,false' }}" data-notice-name="{% if notice_channel == 'email' %}e-mails{% else %}texts{% endif %}">
          <svg class="icon when-unmuted" aria-hidden="true"><use href="#icon-bell"/></svg>
          <svg class="icon when-muted" aria-hidden="true"><use href="#icon-bell-off"/></svg>
        </button>
      {% endif %}
    </header>
    <p class="banner" id="offline" role="status" hidden>Can’t connect. We’ll keep trying.</p>

    <div class="thread-area">
      <p class="toast" id="toast" role="status"></p>
      <div class="thread" id="thread" role="region" aria-label="Messages" tabindex="0">
        <div class="thread-content" id="thread-content">
          <noscript><p class="banner">Turn on JavaScript to read your messages.</p></noscript>
          <div class="skeleton" id="skeleton" role="img" aria-label="Loading messages"><span></span><span></span><span></span></div>
          <div class="result empty" id="empty" hidden>
            <span class="result-icon"><svg class="icon" aria-hidden="true"><use href="#icon-message"/></svg></span>
            <h2>Say hello</h2>
            <p class="secondary">Write a message below. Replies and videos from <bdi>{{ business_name }}</bdi> will appear here.</p>
          </div>
          <button type="button" class="pill-button earlier" id="earlier">Show earlier messages</button>
          <div class="messages" id="messages" role="log"></div>
        </div>
      </div>
      <button type="button" class="pill-button jump" id="jump" hidden><svg class="icon" aria-hidden="true"><use href="#icon-arrow-down"/></svg>New messages</button>
    </div>

    <form class="composer" id="composer">
      <textarea class="input" id="reply" rows="1" maxlength="{{ max_reply_length }}" dir="auto" aria-label="Message" placeholder="Write a message"></textarea>
      <button class="button" id="send" aria-label="Send" disabled><svg class="icon" aria-hidden="true"><use href="#icon-send"/></svg></button>
    </form>
  </main>

  <template id="message-template">
    <article class="message">
      <h2 class="day" hidden></h2>
      <div class="bubble"><p class="body" dir="auto"></p></div>
      <p class="meta"><span></span><button type="button" class="retry" hidden>Retry</button></p>
    </article>
  </template>
  <template id="video-template">
    <div class="video">
      <video playsinline preload="none"></video>
      <button type="button" class="play" aria-label="Play video">
        <span class="play-circle"><svg class="icon" aria-hidden="true"><use href="#icon-play"/></svg></span>
        <span class="video-label"></span>
      </button>
    </div>
  </template>
{% endblock %}
