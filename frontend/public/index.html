<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Rainpot</title>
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
        <svg width="80" height="80" viewBox="0 0 96 96" aria-hidden="true">
          <rect width="96" height="96" rx="22" fill="#1b5a9b" />
          <path
            fill="#ffb874"
            d="M48 14c6 7.5 9.5 12.5 9.5 17a9.5 9.5 0 0 1-19 0c0-4.5 3.5-9.5 9.5-17z"
          />
          <path fill="#fff" d="M21 46h54a3.5 3.5 0 0 1 0 7H21a3.5 3.5 0 0 1 0-7z" />
          <path fill="#fff" d="M24 56h48v6a18 18 0 0 1-18 18H42a18 18 0 0 1-18-18z" />
        </svg>
        <div>Rainpot</div>
        <noscript>needs JavaScript.</noscript>
      </div>
    </div>
  </body>
</html>
