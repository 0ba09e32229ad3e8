<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f6f1e7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#07171f" media="(prefers-color-scheme: dark)" />
    <title>Surf Clips</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f1e7, #07171f);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0d4f63, #7cc4d6);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
