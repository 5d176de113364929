<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Splitline</title>
    <link rel="icon" href="../../assets/icon.svg" />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
