<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Rainpot controls</title>
    <style>
      :root {
        color-scheme: light dark;
        --rain: light-dark(#1b5a9b, #a3c9ff);
        --tint: light-dark(#d5e5fb, #16426f);
        --card: light-dark(#ffffff, #19222d);
        --muted: light-dark(#4a5666, #afbaca);
        background: light-dark(#f3f6fb, #0e141b);
        color: light-dark(#16202b, #e1e7f0);
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      body {
        max-width: 960px;
        margin: auto;
        padding: 20px 20px 80px;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
        gap: 16px;
      }
      section {
        padding: 16px;
        border-radius: 6px;
        background: var(--card);
        box-shadow: 0 1px 3px #0003;
      }
      .wide {
        grid-column: 1 / -1;
        flex-basis: 100%;
      }
      h1,
      a {
        margin: 0;
        color: var(--rain);
      }
      h2 {
        margin: 0;
        font-size: 1.15rem;
      }
      p {
        margin: 4px 0 12px;
        color: var(--muted);
      }
      form {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
      button,
      input,
      select {
        box-sizing: border-box;
        min-height: 44px;
        padding: 0 14px;
        border-radius: 10px;
        font: inherit;
      }
      input,
      select {
        flex: 1 1 10rem;
        background: var(--card);
        min-width: 6rem;
        border: 1px solid var(--muted);
      }
      button {
        border: 0;
        background: var(--tint);
        color: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.5;
        cursor: progress;
      }
      code,
      dt {
        color: var(--rain);
        font-family: ui-monospace, monospace;
        font-weight: 600;
        user-select: all;
      }
      dd {
        margin: 0 0 8px;
      }
      summary {
        padding: 10px 0;
        cursor: pointer;
      }
      pre {
        margin: 0 0 12px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      output:not(:empty) {
        position: fixed;
        inset: auto 0 0;
        padding: 12px;
        background: var(--rain);
        color: var(--card);
        text-align: center;
      }
    </style>
  </head>
  <body>
    <h1>Rainpot controls</h1>
    <p>These steer the development server. <a href="/app" target="_blank">Open the app</a></p>
    <main>
      <section class="wide" id="logins" hidden>
        <h2>Test logins</h2>
        <p>The password is <code id="password"></code> for all of them.</p>
        <dl></dl>
        <p id="invite">The invite code <code></code> opens <span></span>.</p>
      </section>
      <section>
        <h2>Sample members</h2>
        <p>They join a forming pool and pay. Pay before it starts, or your cover waits 14 days.</p>
        <form data-route="POST /sample/members">
          <select name="poolId" id="pools" aria-label="Forming pool" class="wide" required></select>
          <button name="seatsLeft" value="1">Leave me the last seat</button>
          <button name="seatsLeft" value="0">Fill every seat</button>
        </form>
      </section>
      <section>
        <h2>Sample jurors</h2>
        <p>They vote on a claim in review. Test logins and your own accounts keep their votes.</p>
        <form data-route="POST /sample/votes">
          <select name="claimId" id="claims" aria-label="Claim" class="wide" required></select>
          <select name="votes" aria-label="How many votes">
            <option value="">Until it is decided</option>
            <option value="1">One vote</option>
          </select>
          <button name="decision" value="approve">Approve</button>
          <button name="decision" value="deny">Deny</button>
        </form>
      </section>
      <section>
        <h2>Calendar</h2>
        <p>For the pools, it is now <strong id="now"></strong>.</p>
        <form data-route="POST /clock">
          <button name="advanceHours" value="0">Run jobs</button>
          <button name="advanceHours" value="24">+1 day</button>
          <button name="advanceHours" value="72">+3 days</button>
          <button name="advanceHours" value="336">+14 days</button>
          <button name="advanceHours" value="720">+30 days</button>
          <button name="advanceHours" value="8784">+1 year</button>
        </form>
      </section>
      <section>
        <h2>Payments</h2>
        <p>What the stand-in bank answers, to one address or to everyone.</p>
        <form data-route="PUT /payments">
          <input
            name="email"
            type="email"
            aria-label="E-mail address"
            placeholder="Everyone"
            class="wide"
          />
          <button name="outcome" value="active">Succeed</button>
          <button name="outcome" value="pending">Stay pending</button>
          <button name="outcome" value="failed">Fail</button>
        </form>
      </section>
      <section>
        <h2>Loss rates</h2>
        <p>At 0.8, a new pool of 12 months needs only 5 members.</p>
        <form data-route="PUT /loss-rates/:category">
          <select name="category" id="rates" aria-label="Category"></select>
          <input
            name="lossRate"
            type="number"
            step="any"
            value="0.8"
            aria-label="Loss rate"
            required
          />
          <button>Set</button>
        </form>
      </section>
      <section>
        <h2>Timer events</h2>
        <p>Live updates every few seconds, without a second person.</p>
        <form data-route="PUT /timer-events">
          <button name="on" value="true">Switch on</button>
          <button name="on" value="false">Switch off</button>
        </form>
      </section>
      <section class="wide">
        <h2>Start again</h2>
        <p>
          Deletes all accounts and pools, puts the calendar back and makes the sample data afresh.
        </p>
        <form
          data-route="POST /reset"
          data-confirm="Delete everything in the development database?"
        >
          <button>Reset</button>
        </form>
      </section>
      <section class="wide">
        <h2>Mail</h2>
        <p>The latest that the server has sent. None of it leaves this machine.</p>
        <div id="mail"></div>
      </section>
    </main>
    <output></output>

    <script type="module">
      const find = (selector) => document.querySelector(selector);
      const element = (tag, textContent) =>
        Object.assign(document.createElement(tag), { textContent });
      const typed = (text) =>
        /^(true|false)$/.test(text) ? text === "true" : isNaN(text) ? text : Number(text);

      async function call(method, path, fields) {
        const headers = { "Content-Type": "application/json" };
        const response = await fetch(path, { method, headers, body: JSON.stringify(fields) });
        const reply = await response.json();
        if (!response.ok) throw new Error(reply.error.message);
        return reply;
      }

      function letter({ to, subject, text }) {
        const details = element("details");
        details.append(element("summary", `${to}: ${subject}`), element("pre", text));
        return details;
      }

      function offer(select, choices, whenEmpty) {
        const options = choices.map(
          ({ id, label }) => new Option(label, id, false, id === select.dataset.chosen),
        );
        select.replaceChildren(...(options.length > 0 ? options : [new Option(whenEmpty, "")]));
      }

      function showSample({ logins, password, invite, pools, claims }) {
        find("#logins").hidden = logins.length === 0;
        find("#password").textContent = password;
        find("#logins dl").replaceChildren(
          ...logins.flatMap(({ email, name, about }) => [
            element("dt", email),
            element("dd", `${name} ${about}.`),
          ]),
        );
        find("#invite").hidden = !invite;
        find("#invite code").textContent = invite?.code;
        find("#invite span").textContent = invite?.poolName;
        offer(find("#pools"), pools, "No pool is forming");
        offer(find("#claims"), claims, "No claim is in review");
      }

      async function refresh() {
        const [clock, rates, mail, sample] = await Promise.all(
          ["/clock", "/loss-rates", "/mail", "/sample"].map((path) => call("GET", path)),
        );
        showSample(sample);
        find("#now").textContent = new Date(clock.now).toLocaleString([], {
          dateStyle: "long",
          timeStyle: "short",
        });
        find("#rates").replaceChildren(
          ...rates.items.map(
            ({ category, lossRate }) => new Option(`${category} (${lossRate})`, category),
          ),
        );
        find("#mail").replaceChildren(...mail.items.slice(-30).reverse().map(letter));
      }

      addEventListener("submit", async (event) => {
        event.preventDefault();
        const { target: form, submitter: button } = event;
        if (form.dataset.confirm && !confirm(form.dataset.confirm)) return;
        const entries = [...new FormData(form, button)].filter(([, text]) => text);
        const fields = Object.fromEntries(entries.map(([name, text]) => [name, typed(text)]));
        const [method, path] = form.dataset.route
          .replace(/:(\w+)/, (_, name) => fields[name])
          .split(" ");
        button.disabled = true;
        find("output").value = await call(method, path, fields).then(
          () => `${button.textContent}: done.`,
          (error) => error.message,
        );
        button.disabled = false;
        await refresh();
      });
      addEventListener("change", ({ target }) => (target.dataset.chosen = target.value));
      addEventListener("focus", refresh);
      await refresh();
    </script>
  </body>
</html>
