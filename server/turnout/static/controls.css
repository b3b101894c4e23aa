/* Buttons, fields, tabs and tags. */

:focus-visible {
  outline: 2px solid var(--stroke-focus);
  outline-offset: 2px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 999px;
  background: var(--bg-control);
  color: var(--fg-default);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.stack > .button {
  min-height: 52px;
}

.button:hover {
  filter: brightness(0.92);
}

.button:active {
  scale: 0.98;
}

.button.primary {
  background: var(--brand-fill);
  color: var(--brand-on-fill);
}

.button.destructive {
  background: var(--danger-subtle);
  color: var(--danger-text);
}

.button.danger {
  background: var(--danger-fill);
  color: var(--danger-on-fill);
}

input:not([type='checkbox']),
select {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--stroke-strong);
  border-radius: 14px;
  background: var(--bg-input);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

input[type='checkbox'] {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 10px 0;
  accent-color: var(--brand-fill);
}

input[aria-invalid] {
  border-color: var(--danger-text);
}

::placeholder {
  color: var(--fg-muted);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  color: var(--fg-muted);
  font-size: 0.875rem;
}

.field-error {
  color: var(--danger-text);
  font-size: 0.875rem;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: clamp(12px, 4vw, 28px);
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  color: var(--fg-muted);
  font-weight: 600;
  text-decoration: none;
}

.tabs a:hover,
.tabs a[aria-current] {
  color: var(--fg-default);
}

.tabs a[aria-current] {
  box-shadow: inset 0 -3px var(--brand-fill);
}

.tag {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 8px;
  background: var(--bg-control);
  color: var(--fg-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}
