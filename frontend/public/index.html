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
      /* Inside the edge, where no card or screen can cut it off, and in two colours for any ground. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid light-dark(#16202b, #ffffff);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 3px light-dark(#ffffff, #0e141b);
      }
      /* A picture that fills its button would cover the ring. */
      :root :focus-visible > * {
        z-index: -1;
      }
      :lang(de) [role="heading"] {
        hyphens: auto;
        hyphenate-limit-chars: 14 4 4;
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
            fill="#A3C9FF"
            d="M32 21c4 5 6 8 6 11a6 6 0 0 1-12 0c0-3 2-6 6-11zM48 12c4 5 6 8 6 11a6 6 0 0 1-12 0c0-3 2-6 6-11z"
          />
          <path fill="#FFB874" d="M64 23c4 5 6 8 6 11a6 6 0 0 1-12 0c0-3 2-6 6-11z" />
          <path fill="#FFFFFF" d="M22 45h52a3 3 0 0 1 0 6H22a3 3 0 0 1 0-6z" />
          <path
            fill="#FFFFFF"
            d="M27 54h42q4 5 4 11c0 10-8 17-18 17H41c-10 0-18-7-18-17q0-6 4-11z"
          />
        </svg>
        <div>Rainpot</div>
        <noscript>needs JavaScript.</noscript>
      </div>
    </div>
  </body>
</html>
