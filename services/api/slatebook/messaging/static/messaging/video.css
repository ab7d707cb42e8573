.video-page {
  max-width: 920px;
  padding-top: clamp(24px, 6vw, 64px);
}
.video-page video {
  display: block;
  width: 100%;
  max-height: 65dvh;
  margin: 16px 0;
  border-radius: var(--radius-card);
  background: var(--color-text);
  box-shadow: var(--shadow-card);
}
