<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tailboard preview</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./frame/frame.css" />
    <script>
      if (matchMedia('(max-width: 700px), (pointer: coarse)').matches) {
        location.replace('./app.html');
      }
    </script>
  </head>
  <body>
    <aside>
      <img src="./favicon.svg" alt="" width="56" height="56" />
      <h1>Tailboard</h1>
      <p>A browser preview of the phone app. What you enter stays in this browser.</p>
      <fieldset id="devices" aria-label="Device">
        <label><input type="radio" name="device" value="390x844" checked /> Phone</label>
        <label><input type="radio" name="device" value="820x1180" /> Tablet</label>
        <label><input type="radio" name="device" value="1180x820" /> Tablet, landscape</label>
      </fieldset>
      <button id="load-samples" type="button">Load sample incidents</button>
    </aside>
    <main id="stage">
      <iframe id="device" title="Tailboard" src="./app.html"></iframe>
    </main>
    <script type="module" src="./frame/frame.ts"></script>
  </body>
</html>
