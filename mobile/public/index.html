<!doctype html>
<html lang="en-ZA">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #d5d9de;
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: 0 auto;
        background: #f3f5f8;
      }
    </style>
  </head>
  <body>
    <noscript>Job Card needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
