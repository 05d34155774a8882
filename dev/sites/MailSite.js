const { createAttachment, redirectTo, renderList } = require('./Html');
const { MAIL_ACCOUNTS } = require('./Logins');

const COOKIE_ATTRIBUTES = 'Path=/; Secure; HttpOnly; SameSite=Lax';
const COOKIE_LIFETIME_SECONDS = 365 * 24 * 60 * 60;
const MESSAGES = {
  personal: [
    ['Harbour Books', 'Your order is ready to collect'],
    ['Walking club', 'Saturday: lighthouse to the estuary'],
    ['Allotment society', 'Seed swap moved to the village hall'],
    ['Coast Rail', 'Your tickets for 14 November']
  ],
  work: [
    ['Design team', 'Review notes for the spring release'],
    ['Finance', 'Expenses close on Friday'],
    ['Build server', 'Nightly build passed'],
    ['Facilities', 'Third floor desks are moving']
  ]
};

function findAccount({ headers }) {
  const userName = /(?:^|; )account=(\w+)/.exec(headers.cookie ?? '')?.[1];
  return MAIL_ACCOUNTS.find((account) => account.userName === userName);
}

function renderSignIn(errorMessage) {
  return {
    title: 'Sign in – Mail',
    body: `<h1>Sign in</h1><small>to continue to your inbox</small>
      ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
      <form method="post" action="/sign-in">
        <label>User name <input name="userName" autocapitalize="none"></label>
        <label>Password <input name="password" type="password"></label>
        <button>Sign in</button>
      </form>`
  };
}

function renderInbox({ userName }) {
  return {
    title: `Inbox (${userName}) – Mail`,
    body: `<h1>Inbox</h1><small>Signed in as ${userName}</small>
      ${renderList(MESSAGES[userName].map(([sender, subject]) => `<b>${sender}</b><small>${subject}</small>`))}
      <h2>Statement</h2>
      <a class="button" href="/statement">Download statement</a>
      <form method="post" action="/statement"><button>Request statement</button></form>
      <button onclick="exportStatement()">Export statement</button>
      <p><a href="/" target="_blank">Open inbox in a new window</a> · <a href="/sign-out">Sign out</a></p>`,
    script: `async function exportStatement() {
      const href = URL.createObjectURL(await (await fetch('/statement')).blob());
      Object.assign(document.createElement('a'), { href, download: 'statement.csv' }).click();
    }`
  };
}

function redirectWithCookie(userName, maxAge) {
  return redirectTo('/', {
    'Set-Cookie': `account=${userName}; Max-Age=${maxAge}; ${COOKIE_ATTRIBUTES}`
  });
}

module.exports = {
  subdomain: 'mail',
  name: 'Mail',
  color: '#d9480f',
  description: 'Two accounts, each with a statement to download',
  routes: {
    '/': (request) => (findAccount(request) ? renderInbox(findAccount(request)) : renderSignIn()),
    '/sign-in': ({ form }) => {
      const account = MAIL_ACCOUNTS.find(
        ({ userName, password }) =>
          userName === form.get('userName') && password === form.get('password')
      );
      return account
        ? redirectWithCookie(account.userName, COOKIE_LIFETIME_SECONDS)
        : renderSignIn('The user name or password is wrong.');
    },
    '/sign-out': () => redirectWithCookie('', 0),
    '/statement': (request) => {
      const account = findAccount(request);
      return account
        ? createAttachment('statement.csv', account.statement)
        : { statusCode: 403, ...renderSignIn('Sign in to download your statement.') };
    }
  }
};
