button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:is(:focus-visible, .switch:has(:focus-visible)) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: 0;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 14px;
  border: 1.5px solid var(--accent);
  border-radius: 16px;
  background: var(--card);
  color: var(--accent);
  font-weight: 700;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button[aria-pressed='true'] {
  border-color: var(--on-working);
  background: var(--working);
  color: var(--on-working);
}

button[aria-pressed='true'] svg {
  fill: currentColor;
}

button[aria-busy] svg {
  display: none;
}

button[aria-busy]::before {
  content: '';
  flex: none;
  box-sizing: border-box;
  width: 1.25em;
  height: 1.25em;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.primary {
  background: var(--accent);
  color: var(--on-accent);
  box-shadow: 0 6px 16px var(--glow);
}

.plain {
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  background: none;
  font-size: 0.875rem;
}

footer .plain {
  color: inherit;
  font: inherit;
  text-decoration: underline;
}

.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.pair button {
  flex: 1 1 7rem;
  min-width: fit-content;
}

/* However long the task, its answers stay in reach. */
#answers {
  position: sticky;
  bottom: 0;
  margin: -12px -20px;
  padding: 12px 20px;
  background: linear-gradient(transparent, var(--page) 12px);
}

#answers button {
  min-height: 64px;
}

.others {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: -4px;
}

label span {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

.hint {
  margin-top: -8px;
  color: var(--muted);
  font-size: 0.875rem;
}

input,
textarea {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  appearance: none;
}

textarea {
  min-height: 5.25rem;
  max-height: 40vh;
  resize: none;
  field-sizing: content;
}

::placeholder {
  color: var(--muted);
  opacity: 1;
}

.switch {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--divider);
  font-size: 0.875rem;
  font-weight: 700;
}

/* The real control lies unseen over the pill, so that each phone shows its own picker. */
.switch select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: var(--card);
  font-size: 1rem;
  opacity: 0;
  cursor: pointer;
}
