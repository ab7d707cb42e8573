.lead-page {
  max-width: 640px;
  padding-top: 24px;
}
.intro {
  margin: 8px 0 20px;
}
.footnote {
  margin: 16px 0 0;
  color: var(--color-text-secondary);
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}

.lead-form,
.field-pair {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.lead-form .button {
  margin-top: 4px;
}
.field label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 6px;
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
}
.optional {
  flex: none;
  color: var(--color-text-caption);
  font-weight: 400;
}
.field .input {
  display: block;
  scroll-margin-block: 160px;
  unicode-bidi: plaintext;
}
/* Safari otherwise centres the date and ignores the field's width. */
.input[type='date'] {
  height: 48px;
  appearance: none;
}
.input::-webkit-date-and-time-value {
  text-align: start;
}
textarea.input {
  line-height: 22px;
  resize: vertical;
}
.input[aria-invalid='true'] {
  border-color: var(--red-text);
  outline-color: var(--red-text);
}
.field-error,
.field-hint {
  margin: 6px 0 0;
  font-size: 13px;
  line-height: 18px;
}
.field-error {
  color: var(--red-text);
}
.field-hint {
  color: var(--color-text-caption);
}
.alert {
  display: flex;
  gap: 10px;
  margin: 0;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--red-tint);
  color: var(--red-text);
}
.honeypot {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.result-icon.is-success {
  background: var(--green-tint);
  color: var(--green-text);
}
.outline-button {
  margin-top: 24px;
  padding: 14px 20px;
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-control);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.outline-button:active {
  background: var(--color-surface-selected);
}

@media (min-width: 700px) {
  .lead-page {
    padding-top: 64px;
  }
  .lead-form {
    padding: 28px;
  }
  .field-pair {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
