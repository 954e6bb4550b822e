<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script src="/workers/start-early.js"></script>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eaf0f6;
      }
      #root {
        display: flex;
        flex: 1;
      }
      :focus-visible {
        outline: 2px solid #2f4a7d;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Для работы «Кресла» нужен JavaScript. Kreslo needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
