@import '../../../services/api/slatebook/core/static/public/tokens.generated.css';
@import '../../../services/api/slatebook/core/static/public/base.css';

body {
  background: var(--color-field-border);
}
#root {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
aside {
  display: grid;
  flex: none;
  gap: 16px;
  width: 250px;
}
aside h2 {
  margin: 0 0 8px;
  font-size: 13px;
}
aside p {
  margin: 4px 0;
  font-size: 13px;
}
aside label {
  display: block;
  font-size: 13px;
  line-height: 26px;
}
aside button {
  margin: 2px 4px 2px 0;
  padding: 6px 12px;
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}
aside button[aria-pressed='true'] {
  background: var(--color-text);
  color: var(--color-on-primary);
}
.code {
  font-size: 24px;
  font-weight: 600;
  letter-spacing: 3px;
  line-height: 32px;
}
iframe {
  flex: none;
  max-height: calc(100dvh - 32px);
  border: 0;
  border-radius: var(--radius-sheet);
  box-shadow: var(--shadow-floating);
}

/* A window that is already phone- or tablet-sized shows the app alone. */
@media (max-width: 1180px) {
  #root {
    padding: 0;
  }
  aside {
    display: none;
  }
  iframe {
    width: 100vw;
    height: 100dvh;
    max-height: none;
    border-radius: 0;
  }
}
