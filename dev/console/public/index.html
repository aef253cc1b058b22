<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Servitakt dev console</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <div class="phone">
      <iframe
        id="preview"
        title="App preview"
        width="390"
        height="844"
        allow="clipboard-write"></iframe>
      <div class="phone-island"></div>
      <div class="phone-home-bar"></div>
    </div>

    <main>
      <header>
        <img src="logo.svg" alt="" width="36" height="36" />
        <h1>Servitakt <span>Dev console</span></h1>
        <button id="reload" type="button">Reload app</button>
        <button id="network" type="button">Go offline</button>
      </header>
      <p id="disconnected" class="alert" role="alert" hidden>
        The backend does not answer. Is <code>npm run dev</code> running?
      </p>

      <div class="column">
        <section>
          <h2>Test logins</h2>
          <ul id="logins"></ul>
        </section>
        <section id="resets-section" hidden>
          <h2>Password resets</h2>
          <ul id="resets"></ul>
        </section>
        <section>
          <h2>Mail from Servitakt</h2>
          <p id="mails-empty" class="hint">
            Nothing yet. Sign in on the phone, and the code appears here.
          </p>
          <ul id="mails" aria-live="polite"></ul>
        </section>
      </div>

      <div class="column">
        <section>
          <h2>Send a mail</h2>
          <p class="hint">
            To <code id="mailbox-address"></code>, over IMAP. It reaches the app
            in about two seconds.
          </p>
          <div
            id="presets"
            class="presets"
            role="group"
            aria-label="Presets"></div>
          <form id="mail-form">
            <label>From <input name="from" required /></label>
            <label>Subject <input name="subject" /></label>
            <label>Text <textarea name="text" rows="7"></textarea></label>
            <label class="checkbox"
              ><input name="isAutomatic" type="checkbox" /> Automatic mail
              (Auto-Submitted)</label
            >
            <div class="actions">
              <button class="primary">Send mail</button>
              <button id="choose-file" type="button">Send .eml files…</button>
              <input
                id="mail-files"
                type="file"
                accept=".eml,message/rfc822"
                multiple
                hidden />
            </div>
          </form>
        </section>
        <section>
          <h2>Demo company’s plan</h2>
          <div id="plans" class="presets" role="group" aria-label="Plans">
            <button data-remaining-days="14">Start trial</button>
            <button data-remaining-days="2">2 days left</button>
            <button data-remaining-days="0">End trial</button>
            <button data-plan="essential">Essential</button>
            <button data-plan="pro">Pro</button>
            <button data-plan="premium">Premium</button>
          </div>
        </section>
        <section>
          <h2>From a terminal</h2>
          <div class="row">
            <code id="curl-command" class="grow"></code
            ><button id="copy-curl" type="button">Copy</button>
          </div>
        </section>
      </div>
    </main>
    <p id="toast" role="status"></p>

    <template id="login-template">
      <li class="row">
        <div class="grow">
          <strong data-field="name"></strong>
          <span class="chip" data-field="role"></span>
          <div class="hint" data-field="value"></div>
        </div>
        <button type="button">Copy</button>
      </li>
    </template>
    <template id="mail-template">
      <li>
        <div class="row code-row">
          <strong class="code grow" data-field="code"></strong
          ><button type="button" class="primary">Copy code</button>
        </div>
        <details>
          <summary>
            <span data-field="subject"></span
            ><span class="hint" data-field="envelope"></span>
          </summary>
          <p class="mail-text" data-field="text"></p>
          <form class="row reset">
            <label class="grow"
              ><span data-field="answerLabel"></span
              ><input name="answer" required autocomplete="off" /></label
            ><button class="primary">Answer</button>
          </form>
        </details>
      </li>
    </template>
    <template id="reset-template">
      <li>
        <form class="row reset">
          <label class="grow"
            ><span data-field="label"></span
            ><input name="newPassword" required autocomplete="off"
          /></label>
          <button class="primary">Set password</button>
        </form>
      </li>
    </template>
  </body>
</html>
