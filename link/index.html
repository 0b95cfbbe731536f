<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6FAF9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1210" media="(prefers-color-scheme: dark)" />
    <title>Overto</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 72 72'%3E%3Crect width='72' height='72' rx='16' fill='%230F766E'/%3E%3Cpath d='M37 53h-6a12 12 0 0 1 0-24h22M43 19l10 10-10 10' fill='none' stroke='%23fff' stroke-width='6' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="./src/styles/index.css" />
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body>
    <header>
      <p class="brand" dir="ltr" translate="no">
        <svg viewBox="14 14 44 44" aria-hidden="true">
          <path d="M37 53h-6a12 12 0 0 1 0-24h22M43 19l10 10-10 10" />
        </svg>
        Overto
      </p>
      <div id="switch" class="switch" hidden>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d="m5 8 6 6M4 14l6-6 2-3M2 5h12M7 2h1M22 22l-5-10-5 10M14 18h6" />
        </svg>
        <span id="languageName" aria-hidden="true"></span>
        <select id="language" data-label="language"></select>
      </div>
    </header>

    <main>
      <noscript><p class="card">Turn on JavaScript to see this task.</p></noscript>
      <div id="loading" class="card loading" aria-hidden="true"><i></i><i></i><i></i></div>

      <section id="notice" class="card notice" hidden>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path id="noticeIcon" />
        </svg>
        <h1 id="noticeTitle" tabindex="-1"></h1>
        <p id="noticeText" class="muted"></p>
        <div id="unsent" hidden>
          <h2 data-say="unsent"></h2>
          <p id="unsentText" class="bubble" dir="auto"></p>
        </div>
        <button id="retry" class="primary" data-say="retry"></button>
      </section>

      <section id="list" class="stack" hidden>
        <h1 id="listTitle"></h1>
        <div id="listed"></div>
      </section>

      <div id="task" class="stack" hidden>
        <p class="asker"><span id="avatar" aria-hidden="true"></span><span id="asks"></span></p>

        <article class="card">
          <h1 id="title" dir="auto"></h1>
          <p id="details" dir="auto"></p>
          <p id="dueRow" class="due">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect width="18" height="18" x="3" y="4" rx="2" />
              <path d="M8 2v4M16 2v4M3 10h18" />
            </svg>
            <span id="due"></span>
          </p>
          <div class="tags">
            <span id="status" class="chip"></span>
            <span id="overdue" class="chip late" data-say="overdue"></span>
            <button id="original" class="plain"></button>
          </div>
        </article>

        <ol id="unanswered"></ol>
        <p id="request" class="banner quiet" tabindex="-1"></p>
        <div id="finished" class="banner Done" tabindex="-1">
          <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>
          <p data-say="thanks"></p>
        </div>

        <div id="answers" class="pair">
          <button id="start">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m6 3 14 9-14 9z" /></svg>
            <span data-say="Working"></span>
          </button>
          <button id="done" class="primary">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>
            <span data-say="Done"></span>
          </button>
        </div>

        <form id="noteForm" class="stack">
          <p role="alert"></p>
          <textarea id="note" rows="2" data-label="addNote"></textarea>
          <button id="sendNote" data-say="sendNote" hidden></button>
        </form>

        <div class="others">
          <button id="moreTime" class="plain" data-say="moreTime"></button>
          <button id="cannot" class="plain" data-say="cannot"></button>
          <button id="mistake" class="plain" data-say="mistake"></button>
        </div>

        <section id="thread" tabindex="-1">
          <h2 data-say="notes"></h2>
          <ol id="notes"></ol>
        </section>
      </div>
      <p id="announcer" class="spoken" role="status"></p>
    </main>

    <footer id="footer" hidden>
      <p id="footnote" aria-live="polite"></p>
      <p role="alert"></p>
      <button id="stop" class="plain" data-say="stop"></button>
      <button id="allow" class="plain" data-say="allow"></button>
    </footer>

    <dialog id="timeSheet" aria-labelledby="timeTitle">
      <form class="stack" novalidate>
        <h2 id="timeTitle" tabindex="-1" autofocus data-say="moreTime"></h2>
        <label
          ><span data-say="newDate"></span><input id="day" type="date" max="2199-12-31" required
        /></label>
        <p id="dayInWords" class="hint"></p>
        <label><span data-say="reason"></span><textarea id="timeReason" rows="2"></textarea></label>
        <p role="alert"></p>
        <div class="pair">
          <button type="reset" data-say="cancel"></button>
          <button class="primary" data-say="ask"></button>
        </div>
      </form>
    </dialog>

    <dialog id="backSheet" aria-labelledby="backTitle">
      <form class="stack">
        <h2 id="backTitle" tabindex="-1" autofocus data-say="cannot"></h2>
        <p class="muted" data-say="handBackMeans"></p>
        <label><span data-say="reason"></span><textarea id="backReason" rows="2"></textarea></label>
        <p role="alert"></p>
        <div class="pair">
          <button type="reset" data-say="cancel"></button>
          <button class="primary" data-say="handBack"></button>
        </div>
      </form>
    </dialog>

    <dialog id="stopSheet" aria-labelledby="stopTitle">
      <form class="stack">
        <h2 id="stopTitle" data-say="stop"></h2>
        <p class="muted" data-say="stopMeans"></p>
        <p role="alert"></p>
        <div class="pair">
          <button type="reset" data-say="cancel"></button>
          <button class="primary" data-say="confirmStop"></button>
        </div>
      </form>
    </dialog>
  </body>
</html>
