<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f6f1e7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#07171f" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      /* Japanese has no spaces, so lines would otherwise break in the middle of a word. */
      :lang(ja) {
        word-break: auto-phrase;
        line-break: strict;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0d4f63, #7cc4d6);
        outline-offset: 2px;
      }
      /* The little that the map needs of MapLibre's 70 kB style sheet. */
      .maplibregl-canvas,
      .maplibregl-marker {
        position: absolute;
        top: 0;
        left: 0;
        touch-action: none;
      }
      .maplibregl-canvas {
        cursor: grab;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
