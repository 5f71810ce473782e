<!doctype html>
<!-- The app's window. The preview page or the screenshot command adds a bundle to it. -->
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Laqta</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Android draws no focus ring round a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
