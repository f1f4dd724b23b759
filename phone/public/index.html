<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1f1f1f" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="apple-touch-icon" href="/touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Dark before any script runs, and a pull past the top never reloads a live surface. */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #1f1f1f;
        color: #fff;
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        height: 100%;
      }
      noscript p {
        margin: 16px;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript><p>Switch JavaScript on to use this controller.</p></noscript>
    <div id="root"></div>
  </body>
</html>
