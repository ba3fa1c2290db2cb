<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Ctext y='14' font-size='14'%3E📍%3C/text%3E%3C/svg%3E"
    />
    <title>Platemark preview</title>
  </head>
  <body>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>
