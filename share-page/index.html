<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; font-src 'self' data:; img-src 'self' data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="A note from Notes Planner" />
    <meta property="og:description" content="Open the link to read it. You don’t need the app." />
    <title>Shared note · Notes Planner</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/assets/appearance.css" />
    <link rel="stylesheet" href="/assets/page.css" />
    <script src="/assets/page.js" defer></script>
  </head>
  <body>
    <header class="site-header">
      <img src="/assets/icon.svg" width="32" height="32" alt="" />
      <span class="site-name">Notes Planner</span>
      <a id="open-in-app" class="button" hidden>Open in the app</a>
    </header>
    <main>
      <p id="omitted-content" class="notice" role="note" hidden></p>
      <article id="note" class="paper" hidden></article>
      <section id="error" class="paper error" hidden>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20" />
        </svg>
        <h1>This note can’t be opened</h1>
        <p id="error-message" role="alert"></p>
      </section>
      <noscript><p class="paper error">Turn on JavaScript to read this note.</p></noscript>
    </main>
    <footer id="footer" class="site-footer" hidden>
      <button id="print" class="button is-secondary" type="button">Print or save as PDF</button>
      <p>The whole note is inside the link. This site never receives or stores it.</p>
    </footer>
  </body>
</html>
