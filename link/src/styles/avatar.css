#avatar {
  display: grid;
  place-items: center;
  flex: none;
  width: 2.75em;
  height: 2.75em;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 800;
}

/* The app's own six, so that a person looks the same in both. */
[data-colour='0'] {
  color: #5b21b6;
  background: #ede9fe;
}

[data-colour='1'] {
  color: #9a3412;
  background: #ffedd5;
}

[data-colour='2'] {
  color: #1e40af;
  background: #dbeafe;
}

[data-colour='3'] {
  color: #9d174d;
  background: #fce7f3;
}

[data-colour='4'] {
  color: #166534;
  background: #dcfce7;
}

[data-colour='5'] {
  color: #155e75;
  background: #cffafe;
}

@media (prefers-color-scheme: dark) {
  [data-colour='0'] {
    color: #ddd6fe;
    background: #4c1d95;
  }

  [data-colour='1'] {
    color: #fed7aa;
    background: #7c2d12;
  }

  [data-colour='2'] {
    color: #bfdbfe;
    background: #1e3a8a;
  }

  [data-colour='3'] {
    color: #fbcfe8;
    background: #831843;
  }

  [data-colour='4'] {
    color: #bbf7d0;
    background: #14532d;
  }

  [data-colour='5'] {
    color: #a5f3fc;
    background: #164e63;
  }
}
