<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#fefdf0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101a2b" media="(prefers-color-scheme: dark)" />
    <title>Vitrine</title>
    <script src="/app/appearance.js"></script>
    <script src="/app/early_requests.js" defer fetchpriority="high"></script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#fefdf0, #101a2b);
      }
      html[data-appearance='light'] {
        color-scheme: light;
      }
      html[data-appearance='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/app/logo.svg') center / 120px no-repeat;
      }
      /* This blue shows on both paper and ink. Inside the edge, no list or bar can clip it. */
      :focus-visible,
      div:has(> [role='searchbox']:focus-visible) {
        outline: 3px solid #2b7de0;
        outline-offset: -2px;
      }
      [role='dialog']:focus-visible,
      [role='searchbox']:focus-visible {
        outline: none;
      }
      input {
        text-overflow: ellipsis;
      }
      /* A covered screen keeps its size. At size zero, a list would mount every row and lose its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Vitrine needs JavaScript. Shared collection links work without it.</noscript>
    <div id="root"></div>
  </body>
</html>
