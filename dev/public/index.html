<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- Also blocks the image on google.com that Firestore loads to probe a lost connection. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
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
      /* A horizontal pan is the browser's Back gesture. Each scroll container would allow it again. */
      [data-swipeable],
      [data-swipeable] * {
        touch-action: pan-y pinch-zoom;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Daysheaf.</noscript>
    <div id="root"></div>
  </body>
</html>
