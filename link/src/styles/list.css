a.card {
  align-items: start;
  gap: 8px;
  padding-block: 16px;
  color: var(--accent);
  font-size: 1.125rem;
  text-decoration: none;
}

a.card b::after {
  content: '\a0›' / '';
}

a.card:active {
  opacity: 0.7;
}
