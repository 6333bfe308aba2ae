<!doctype html>
<html lang="en-ZA">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>The office needs JavaScript. Switch it on, then reload this page.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
