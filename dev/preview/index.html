<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Splitline preview</title>
    <link rel="icon" href="../../assets/icon.svg" />
    <link rel="stylesheet" href="./shell.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./shellEntry.tsx"></script>
  </body>
</html>
