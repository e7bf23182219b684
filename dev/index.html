<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Clockface preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="app"><p class="loading">Loading the Clockface preview…</p></div>
    <div id="panel" popover="manual"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
