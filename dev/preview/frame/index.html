<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fobless</title>
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
