:root {
  --page: #f6faf9;
  --card: #ffffff;
  --text: #10201d;
  --muted: #566763;
  --accent: #0f766e;
  --on-accent: #ffffff;
  --glow: #0f766e40;
  --tint: #ccfbf1;
  --on-tint: #115e59;
  --border: #7c8f8a;
  --divider: #dce6e3;
  --error: #b91c1c;
  --open: #e9efed;
  --on-open: #3c4b48;
  --working: #dbeafe;
  --on-working: #1e40af;
  --done: #dcfce7;
  --on-done: #166534;
  --quiet: #fef3c7;
  --on-quiet: #92400e;
  --late: #fee2e2;
  --on-late: #991b1b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a1210;
    --card: #14211e;
    --text: #f4faf8;
    --muted: #9db0ab;
    --accent: #2dd4bf;
    --on-accent: #06201c;
    --glow: #2dd4bf26;
    --tint: #134e4a;
    --on-tint: #ccfbf1;
    --border: #66807a;
    --divider: #26352f;
    --error: #fca5a5;
    --open: #26352f;
    --on-open: #d3dedb;
    --working: #1e3a8a;
    --on-working: #bfdbfe;
    --done: #14532d;
    --on-done: #bbf7d0;
    --quiet: #78350f;
    --on-quiet: #fde68a;
    --late: #7f1d1d;
    --on-late: #fecaca;
  }
}

.Open {
  background: var(--open);
  color: var(--on-open);
}

.Working {
  background: var(--working);
  color: var(--on-working);
}

.Done {
  background: var(--done);
  color: var(--on-done);
}

.quiet {
  background: var(--quiet);
  color: var(--on-quiet);
}

.late {
  background: var(--late);
  color: var(--on-late);
}
