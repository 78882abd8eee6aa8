<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Parafa preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>You can close this window and return to Parafa.</p>
    <script>
      new BroadcastChannel('parafa-auth').postMessage(location.href);
      window.close();
    </script>
  </body>
</html>
