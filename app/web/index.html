<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Overto</title>
    <meta name="description" content="Hand a task to anyone and see what became of it." />
    <meta name="theme-color" content="#F6FAF9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1210" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/manifest.json" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Overto needs JavaScript. <span lang="es">Overto necesita JavaScript.</span></noscript>
  </body>
</html>
