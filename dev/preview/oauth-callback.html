<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Splitline sign-in</title>
  </head>
  <body>
    <script type="module">
      new BroadcastChannel('oauth-callback').postMessage(location.href);
      window.close();
    </script>
  </body>
</html>
