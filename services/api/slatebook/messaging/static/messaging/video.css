.video-page {
  max-width: 920px;
}
.video-page p {
  margin: 2px 0 20px;
}
.video-page video {
  display: block;
  width: 100%;
  max-height: 75dvh;
  border-radius: var(--radius-card);
  background: var(--color-text);
  box-shadow: var(--shadow-card);
}
