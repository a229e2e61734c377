<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Device layer</title>
  </head>
  <body>
    <button>Take photo</button>
    <div
      id="root"
      style="position: relative; display: grid; height: 300px"
    ></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
