<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Rainpot</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/maskable-512.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f3f6fb, #0e141b);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #first-paint {
        margin: auto;
        color: light-dark(#1b5a9b, #a3c9ff);
        font:
          700 28px/2 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="first-paint">
        <img src="/app/icons/icon-192.png" alt="" width="96" height="96" />
        <div>Rainpot</div>
        <noscript>needs JavaScript.</noscript>
      </div>
    </div>
  </body>
</html>
