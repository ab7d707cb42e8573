@font-face {
  font-family: Geist;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Geist-Regular.woff2');
}
@font-face {
  font-family: Geist;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Geist-SemiBold.woff2');
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}

body {
  min-height: 100dvh;
  margin: 0;
  background: var(--page-gradient);
  color: var(--color-text);
  font:
    400 15px/20px Geist,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  font-size: 26px;
  font-weight: 600;
  line-height: 32px;
  letter-spacing: -0.4px;
}
a {
  color: var(--color-primary);
}
:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.page {
  max-width: 560px;
  margin: 0 auto;
  padding: 32px 20px;
}
.card {
  padding: 20px;
  border: 1px solid var(--color-card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--color-text-secondary);
}
.button {
  min-height: 50px;
  padding: 0 20px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
/* iOS zooms the page when a focused field has text under 16px. */
.input {
  width: 100%;
  min-height: 48px;
  padding: 13px 14px;
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.input:focus-visible {
  outline-offset: -1px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}
.brand-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.brand-mark .icon {
  width: 24px;
  height: 24px;
}

.notice {
  margin-top: 12vh;
}
.result {
  display: grid;
  justify-items: center;
  padding: 40px 24px;
  text-align: center;
}
.result h1,
.result p {
  text-wrap: balance;
}
.result p {
  max-width: 340px;
  margin: 8px 0 0;
}
.result-icon {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin-bottom: 20px;
  border-radius: var(--radius-bar);
  background: var(--slate-tint);
  color: var(--slate-text);
}
.result-icon .icon {
  width: 32px;
  height: 32px;
}
