<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0074B0" />
    <title>Shift Planning</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0074b0;
      }
      #root {
        display: flex;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Shift Planning needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
