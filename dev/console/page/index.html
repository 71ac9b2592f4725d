<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
    <title>Dastak dev console</title>
  </head>
  <body>
    <div id="root"></div>
    <script src="/console.js"></script>
  </body>
</html>
