* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
[role='alert']:empty {
  display: none !important;
}

/* Focus must leave nothing under the answers. */
html {
  scroll-padding-bottom: 6rem;
}

body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 34rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px 20px 12px;
  background: var(--page);
  color: var(--text);
  font:
    500 1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
}

main {
  flex: 1;
}

footer {
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
}

h1.long {
  font-size: 1.25rem;
}

h2 {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 800;
  text-transform: uppercase;
}

svg {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[role='alert'] {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 700;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--accent);
  font-size: 1.25rem;
  font-weight: 800;
}

.brand svg {
  stroke-width: 5;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 22px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 12px #0000000a;
}

.muted {
  color: var(--muted);
}

.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.loading {
  margin-top: 50px;
}

.loading i {
  height: 20px;
  border-radius: 8px;
  background: var(--open);
}

.loading i:nth-child(odd) {
  width: 60%;
}

.notice {
  margin-top: 12vh;
  padding-block: 32px;
  text-align: center;
}

.notice > svg {
  align-self: center;
  width: 60px;
  height: 60px;
  padding: 17px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
}

.notice h1 {
  font-size: 1.375rem;
  text-wrap: balance;
}

#unsent {
  margin-top: 12px;
}

dialog {
  width: min(100% - 24px, 30rem);
  max-width: none;
  margin: auto auto 12px;
  padding: 22px;
  border: 0;
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}

dialog::backdrop {
  background: #000000a0;
}

dialog h2 {
  color: inherit;
  font-size: 1.25rem;
  text-transform: none;
}

@media (min-width: 600px) {
  body {
    padding-top: 48px;
  }

  dialog {
    margin: auto;
  }
}
