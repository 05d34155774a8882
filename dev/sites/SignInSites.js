const { escapeHtml } = require('./Html');
const { SIGN_IN_TOKEN } = require('./Logins');

const SHOP_ORIGIN = 'https://shop.example.test';
const PROVIDER_ORIGIN = 'https://id.example.test';

const shopSite = {
  subdomain: 'shop',
  name: 'Shop',
  color: '#2b8a3e',
  description: 'Sign-in pop-ups; /unprompted opens one without a tap',
  routes: {
    '/': () => ({
      title: 'Shop',
      body: `<h1>Welcome back</h1><p role="status">Signed out</p>
        <button onclick="window.open('${PROVIDER_ORIGIN}/')">Sign in with ID</button>
        <button onclick="openBlankWindow()">Sign in through a blank window</button>
        <form method="post" action="${PROVIDER_ORIGIN}/payment" target="_blank">
          <input type="hidden" name="order" value="1042"><button>Pay in a new window</button>
        </form>`,
      script: `addEventListener('message', ({ origin, data }) => {
          if (origin === '${PROVIDER_ORIGIN}') showStatus('Signed in with ' + data);
        });
        function openBlankWindow() {
          const child = window.open('');
          setTimeout(() => (child.location = '${PROVIDER_ORIGIN}/'), 300);
        }`
    }),
    '/unprompted': () => ({
      title: 'Offers – Shop',
      body: '<h1>Offers</h1><p role="status"></p>',
      script: `showStatus(window.open('${PROVIDER_ORIGIN}/') ? 'Pop-up opened' : 'Pop-up blocked');`
    }),
    '/persistent': () => ({
      title: 'More offers – Shop',
      body: '<h1 style="height: 3000px">More offers</h1>',
      script: `setInterval(() => {
        fetch('/attempt?' + (window.open('${PROVIDER_ORIGIN}/') ? 'opened' : 'blocked'));
      }, 100);`
    })
  }
};

const providerSite = {
  subdomain: 'id',
  name: 'ID',
  color: '#1971c2',
  description: "The Shop's sign-in provider",
  routes: {
    '/': () => ({
      title: 'Continue to Shop – ID',
      body: `<h1>Continue to Shop</h1><p>Shop will see your name and email address.</p>
        <button onclick="sendToken()">Allow</button>
        <p><a href="/terms" target="_blank">Terms of use</a></p>`,
      script: `function sendToken() {
        opener.postMessage('${SIGN_IN_TOKEN}', '${SHOP_ORIGIN}');
        window.close();
      }`
    }),
    '/terms': () => ({
      title: 'Terms of use – ID',
      body: '<h1>Terms of use</h1><p>Be kind.</p><button onclick="window.close()">Close window</button>'
    }),
    '/payment': ({ form }) => ({
      title: 'Payment – ID',
      body: `<h1>Payment</h1><p role="status">Order ${escapeHtml(form.get('order') ?? 'missing')}</p>`
    })
  }
};

module.exports = [shopSite, providerSite];
