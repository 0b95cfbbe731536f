/* The page's own colours show only until the app has drawn. */
html {
  color-scheme: light dark;
  background: #f6faf9;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #0a1210;
  }
}

html,
body,
#root {
  height: 100%;
}

/* As on a phone, screens scroll and the page doesn't. */
body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
}
