<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/app/manifest.json" />
    <title>Hairline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The navigator hides a covered screen by display: none, and going back would lay all of it out again. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Hairline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
