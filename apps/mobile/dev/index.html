<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pasyal preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"><div id="app"></div></main>
    <aside id="controls"></aside>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
