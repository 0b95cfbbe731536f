#listTitle {
  font-size: 1.25rem;
}

a.card {
  position: relative;
  align-items: start;
  gap: 8px;
  padding-block: 16px;
  padding-inline-end: 44px;
  color: inherit;
  font-size: 1.0625rem;
  text-decoration: none;
}

/* This character turns round by itself in a right-to-left page. */
a.card::after {
  content: '›' / '';
  position: absolute;
  inset-inline-end: 20px;
  top: 50%;
  translate: 0 -55%;
  color: var(--accent);
  font-size: 2rem;
}

a.card:active {
  opacity: 0.7;
}
