<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyer dev page</title>
    <link rel="icon" href="/dev/icon.svg" />
    <link rel="stylesheet" href="/dev/page.css" />
    <link rel="stylesheet" href="/dev/inbox.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/dev/icon.svg" alt="" width="48" height="48" />
      <div>
        <p class="label">Foyer</p>
        <h1>Dev page</h1>
      </div>
      <a class="button" href="/admin" target="_blank">Admin console</a>
    </header>
    <p id="offline" class="banner" role="alert" hidden>
      The dev server isn’t answering. Start it with <code>npm run dev</code> and
      this page reconnects.
    </p>

    <main>
      <div class="column">
        <div id="waitingPayments" class="column"></div>
        <div id="pendingRefunds" class="column"></div>

        <section class="card">
          <h2>Fake processors</h2>
          <p class="caption">A “next” choice applies once.</p>
          <fieldset data-path="next-settings">
            <legend class="label">Next reader payment</legend>
            <label
              ><input
                type="radio"
                name="readerOutcome"
                value="approve" />Approve</label
            >
            <label
              ><input
                type="radio"
                name="readerOutcome"
                value="decline" />Decline</label
            >
            <label
              ><input type="radio" name="readerOutcome" value="wait" />Wait for
              me</label
            >
            <label
              ><input
                type="radio"
                name="readerOutcome"
                value="reader_offline" />Reader offline</label
            >
            <label
              ><input
                type="radio"
                name="readerOutcome"
                value="reader_busy" />Reader busy</label
            >
          </fieldset>
          <fieldset data-path="next-settings">
            <legend class="label">Next card refund</legend>
            <label
              ><input
                type="radio"
                name="refundOutcome"
                value="succeed" />Succeed</label
            >
            <label
              ><input
                type="radio"
                name="refundOutcome"
                value="fail" />Fail</label
            >
            <label
              ><input type="radio" name="refundOutcome" value="pending" />Wait
              for me</label
            >
          </fieldset>
          <fieldset data-path="settings">
            <legend class="label">Connection</legend>
            <label><input type="radio" name="fault" value="" />Working</label>
            <label
              ><input type="radio" name="fault" value="outage" />Outage</label
            >
            <label
              ><input type="radio" name="fault" value="hang" />No answer</label
            >
          </fieldset>
        </section>

        <section class="card">
          <h2>Logins</h2>
          <p class="caption">
            Click a value to copy it. Sign-in codes arrive in the inbox.
          </p>
          <ul
            id="logins"
            class="stacked"
            data-empty="This database has no demo logins."></ul>
        </section>
      </div>

      <div class="column">
        <section class="card inbox">
          <div class="mailbox">
            <h2>Inbox</h2>
            <ul
              id="emails"
              data-empty="No e-mails yet. Ask for a sign-in code, or sell a ticket with a customer e-mail."></ul>
          </div>
          <div id="message" class="message" hidden>
            <div class="message-header">
              <div>
                <h3 id="subject"></h3>
                <p id="recipient" class="caption"></p>
              </div>
              <fieldset aria-label="Format">
                <label
                  ><input
                    type="radio"
                    name="format"
                    value="html"
                    checked />HTML</label
                >
                <label
                  ><input type="radio" name="format" value="text" />Text</label
                >
              </fieldset>
            </div>
            <iframe
              id="html"
              title="E-mail"
              sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
            <pre id="text" tabindex="0"></pre>
          </div>
        </section>

        <div class="pair">
          <section class="card">
            <h2>Promo codes</h2>
            <ul
              id="promoCodes"
              data-empty="None yet. Add one in the admin console."></ul>
          </section>
          <section class="card">
            <h2>Vouchers</h2>
            <ul
              id="vouchers"
              data-empty="None yet. Refund an order to a voucher."></ul>
          </section>
        </div>

        <details class="card">
          <summary>Processor credentials for the admin console</summary>
          <div id="credentials" class="pair"></div>
        </details>
      </div>
    </main>

    <template id="copyableRow">
      <li class="row">
        <span class="caption" data-field="description"></span
        ><span class="badge" data-field="badge"></span
        ><span class="values"></span>
      </li>
    </template>
    <template id="copyButton"
      ><button
        class="value"
        type="button"
        title="Copy"
        data-field="value"></button
    ></template>
    <template id="credentialGroup"
      ><div>
        <h3 class="label" data-field="title"></h3>
        <ul></ul></div
    ></template>
    <template id="emailRow">
      <li>
        <button class="email" type="button">
          <strong data-field="subject"></strong
          ><span class="caption" data-field="recipient"></span
          ><span class="caption" data-field="time"></span>
        </button>
      </li>
    </template>
    <template id="waitingPayment">
      <section class="card waiting">
        <p class="label">
          <span data-field="description"></span> · waiting for a card
        </p>
        <p class="amount" data-field="amount"></p>
        <button class="button" type="button" value="decline">Decline</button>
        <button class="button primary" type="button" value="approve">
          Approve
        </button>
      </section>
    </template>
    <template id="pendingRefund">
      <section class="card waiting">
        <p class="label">Refund · waiting for the bank</p>
        <p class="amount" data-field="amount"></p>
        <button class="button" type="button" value="fail">Fail</button>
        <button class="button primary" type="button" value="succeed">
          Succeed
        </button>
      </section>
    </template>
  </body>
</html>
