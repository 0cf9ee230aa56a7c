<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The preview's splash: dark until the preferences are read. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #111512;
      }
      /* The usual value, since changing it after the first drawing restyles the whole page. */
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::-webkit-calendar-picker-indicator {
        opacity: 0.55;
      }
      /* The browser's own ring is white in the dark. This one suits all three palettes. */
      :focus-visible {
        outline: 2px solid #64845c;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
