.chat {
  position: fixed;
  top: var(--viewport-top, 0);
  right: env(safe-area-inset-right);
  left: env(safe-area-inset-left);
  display: flex;
  flex-direction: column;
  height: var(--viewport-height, 100dvh);
}
:where(.chat) :where(p, h2) {
  margin: 0;
}
.chat button {
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
.chat button:active,
.chat button:disabled {
  opacity: 0.6;
}

.chat-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: calc(12px + env(safe-area-inset-top)) 20px 12px;
  border-bottom: 1px solid var(--color-divider);
}
.chat-title {
  flex: 1;
  min-width: 0;
}
.chat-title h1 {
  display: -webkit-box;
  overflow: hidden;
  font-size: 17px;
  line-height: 22px;
  letter-spacing: -0.2px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.chat-title p {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--color-text-secondary);
  font-size: 13px;
  line-height: 18px;
}
.chat-title .icon {
  width: 12px;
  height: 12px;
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  color: inherit;
}
.icon-button[aria-pressed='true'] .when-unmuted,
.icon-button[aria-pressed='false'] .when-muted {
  display: none;
}

.banner {
  padding: 8px 20px;
  background: var(--amber-tint);
  color: var(--amber-text);
  font-size: 13px;
  text-align: center;
}
.thread-area {
  position: relative;
  flex: 1;
  min-height: 0;
}
.thread {
  height: 100%;
  overflow-y: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  outline-offset: -2px;
}
.thread-content {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  min-height: 100%;
  padding: 12px 20px 8px;
}
.toast,
.jump {
  position: absolute;
  z-index: 1;
  left: 50%;
  translate: -50%;
  width: max-content;
}
.toast {
  top: 12px;
  max-width: calc(100% - 40px);
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--color-text);
  box-shadow: var(--shadow-floating);
  color: var(--color-surface);
  font-size: 13px;
}
.toast:empty {
  padding: 0;
  box-shadow: none;
}
.pill-button {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: var(--color-primary);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
}
.earlier {
  align-self: center;
  visibility: hidden;
}
.jump {
  bottom: 12px;
  box-shadow: var(--shadow-floating);
}
.jump .icon {
  width: 16px;
  height: 16px;
}

.empty {
  margin: auto;
  padding: 0;
}
.empty h2 {
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}
.empty .result-icon {
  background: var(--blue-tint);
  color: var(--blue-text);
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);
}
.composer .input {
  max-height: 128px;
  resize: none;
}
.composer .input::placeholder {
  color: var(--color-text-caption);
}
.composer .button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  min-height: 48px;
  padding: 0;
}

@media (min-width: 700px) and (min-height: 560px) {
  .chat {
    top: calc(var(--viewport-top, 0px) + 24px);
    width: min(720px, 100% - 48px);
    height: calc(var(--viewport-height, 100dvh) - 48px);
    margin: 0 auto;
    overflow: hidden;
    border: 1px solid var(--color-card-border);
    border-radius: var(--radius-sheet);
    background: var(--color-surface-muted);
    box-shadow: var(--shadow-card);
  }
  .chat-header,
  .composer {
    padding: 16px 20px;
    background: var(--color-surface);
  }
}
