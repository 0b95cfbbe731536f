.asker,
.due,
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
}

.due {
  color: var(--muted);
  font-size: 0.9375rem;
}

#details,
.bubble {
  white-space: pre-wrap;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.tags .plain {
  margin: -10px;
  margin-inline-start: auto;
}

.chip {
  padding: 3px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.banner {
  padding: 16px 20px;
  border-radius: 20px;
  font-weight: 700;
}

.banner svg {
  font-size: 1.25rem;
  stroke-width: 3;
}

ol {
  padding: 0;
  list-style: none;
}

li {
  display: flex;
  flex-direction: column;
  align-items: start;
  margin-top: 12px;
  color: var(--muted);
  font-size: 0.8125rem;
}

#unanswered li {
  margin-top: 0;
}

.bubble {
  margin-top: 4px;
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--open);
  color: var(--text);
  font-size: 1rem;
}

li .bubble {
  max-width: 88%;
}

.theirs .bubble {
  border-start-start-radius: 4px;
}

.mine {
  align-items: end;
}

.mine .bubble {
  border-start-end-radius: 4px;
  background: var(--tint);
  color: var(--on-tint);
}

.unlabelled :is(#switch, #task > :not(article), .due, .tags, footer) {
  visibility: hidden;
}
