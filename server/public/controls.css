form {
  display: grid;
  gap: 16px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.field {
  display: grid;
  gap: 8px;
}

label,
.field-hint,
.field-error {
  padding: 0 4px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

label {
  font-weight: 600;
}

.field-error {
  color: var(--danger);
  font-weight: 500;
}

.field-control {
  position: relative;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--field-border);
  border-radius: var(--radius-tile);
  background: var(--surface);
  color: var(--text);
  caret-color: var(--accent);
  font: inherit;
  /* Safari on iOS zooms in on a field whose text is smaller. */
  font-size: 1rem;
}

input[name='password'] {
  padding-right: calc(2.25rem + 32px);
}

input[name='recoveryCode'] {
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-action {
  position: absolute;
  inset: 4px 4px 4px auto;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-tile);
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
  outline-offset: -2px;
  cursor: pointer;
}

.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-tile);
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 500;
}

.icon {
  flex: none;
  width: 20px;
  height: 1.45em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 2;
}

.actions {
  display: grid;
  gap: 12px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 12px 16px;
  /* Forced-colours mode draws this border in place of the background. */
  border: 1px solid transparent;
  border-radius: var(--radius-button);
  background: var(--accent);
  box-shadow: 0 8px 24px var(--accent-tint);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 150ms;
}

.button-secondary {
  border-color: var(--border);
  background: var(--surface-raised);
  box-shadow: none;
  color: var(--text);
}

a:active,
button:active,
button:disabled {
  opacity: 0.7;
}

.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 4px;
  border-radius: 8px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  text-decoration: underline;
}

.link-after-field {
  justify-self: end;
  margin: -12px 0 -4px;
}

.alternative {
  color: var(--text-secondary);
  text-align: center;
}

.alternative + .alternative {
  margin-top: -12px;
}
