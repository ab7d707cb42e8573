.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  margin-bottom: 10px;
}
.message.is-own {
  align-items: flex-end;
}
.message .day,
.meta {
  color: var(--color-text-caption);
  font-size: 12px;
  font-weight: 400;
  line-height: 16px;
}
.message .day {
  align-self: center;
  margin: 8px 0 12px;
}

.bubble {
  max-width: min(82%, 440px);
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 6px;
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}
.is-own .bubble {
  border-radius: var(--radius-card) var(--radius-card) 6px;
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.body {
  padding: 10px 14px;
  white-space: pre-wrap;
}
.is-own a {
  color: inherit;
}
.message .meta {
  display: flex;
  align-items: center;
  margin: 4px 4px 0;
}
.has-failed .meta {
  color: var(--red-text);
}
.retry {
  min-height: 44px;
  margin: -14px -12px -14px 0;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--color-primary);
  font: inherit;
  font-weight: 600;
}

.has-video .bubble {
  width: 92%;
  max-width: 440px;
}
.video {
  position: relative;
  margin: 4px 4px 0;
  overflow: hidden;
  border-radius: 15px;
  background: var(--color-text);
}
.video video,
.play {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.play {
  display: grid;
  place-items: center;
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--color-text);
  font: inherit;
  outline-offset: -2px;
}
.play-circle {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}
.video-label {
  position: absolute;
  right: 8px;
  bottom: 8px;
  padding: 2px 7px;
  border-radius: 8px;
  background: var(--color-media-overlay);
  color: var(--color-surface);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}

.skeleton {
  display: grid;
  order: 1;
  gap: 12px;
  margin-bottom: 12px;
}
.skeleton span {
  width: 64%;
  height: 60px;
  border-radius: var(--radius-card);
  background: var(--color-track);
}
.skeleton span:nth-child(2) {
  justify-self: end;
  width: 48%;
  height: 40px;
}
