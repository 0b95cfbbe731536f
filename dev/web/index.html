<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Overto</title>
    <link rel="icon" href="/icon-512.png" />
    <script type="module" src="/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
