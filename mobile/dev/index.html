<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Turnout preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <div id="root"><p class="loading">Loading the preview…</p></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
