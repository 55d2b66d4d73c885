<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Your family’s money, shared. Private accounts stay private." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b1220" media="(prefers-color-scheme: dark)" />
    <title>Household Budget</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <script src="/register-worker.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #0284c7;
        outline-offset: -1px;
      }
      /* Clear of a filled button, whose colour is close to its own. */
      button:focus-visible {
        outline-offset: 2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Household Budget needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
