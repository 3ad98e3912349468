<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tailboard</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"><p class="notice" role="status">Starting Tailboard…</p></div>
    <div id="keyboard" aria-hidden="true" hidden>system keyboard</div>
    <div id="vibration"></div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
