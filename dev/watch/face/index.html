<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dinkwell stand-in watch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="face.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <main class="watch"><div id="screen"></div></main>
    <footer>
      <label><input id="out-of-reach" type="checkbox" /> Walk away from the phone</label>
      <p>A stand-in for the watch app, paired with the Dinkwell window that was opened last.</p>
    </footer>
  </body>
</html>
