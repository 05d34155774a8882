const { createAttachment } = require('./Html');

module.exports = {
  subdomain: 'misbehaving',
  name: 'Misbehaving',
  color: '#c2255c',
  description: "Bad input for the app's guards",
  routes: {
    '/': () => ({
      title: 'Misbehaving page',
      body: `<h1>Misbehaving page</h1><p role="status"></p>
        <button onclick="sendMalformedMessages()">Malformed messages</button>
        <button onclick="sendHugeMessages()">Huge messages</button>
        <button onclick="setHugeTitle()">Huge title</button>
        <button onclick="replaceStateRepeatedly()">replaceState loop</button>
        <button onclick="openManyWindows()">Pop-up flood</button>
        <a class="button" href="/download">Download with a path</a>`,
      script: `function postMessages(messages) {
          messages.forEach((message) => ReactNativeWebView.postMessage(message));
          showStatus('Done');
        }
        function sendMalformedMessages() {
          const objects = [
            { type: 'unknown' },
            { type: 'title', title: { length: 1 } },
            { type: 'favicon', base64Png: 'not a PNG' },
            { type: 'article', article: 7 },
            { type: 'linkLongPress', url: 'javascript:void 0', text: 'Link' }
          ];
          postMessages(['', '{', 'null', '[]', '42', ...objects.map((object) => JSON.stringify(object))]);
        }
        function sendHugeMessages() {
          const text = 'A'.repeat(5e6);
          postMessages([text, JSON.stringify({ type: 'favicon', base64Png: text })]);
        }
        function setHugeTitle() {
          document.title = 'Title '.repeat(175000);
          showStatus('Done');
        }
        function replaceStateRepeatedly() {
          let count = 0;
          const timer = setInterval(() => {
            history.replaceState(null, '', '?count=' + ++count);
            if (count < 150) return;
            clearInterval(timer);
            showStatus('Done');
          }, 10);
        }
        function openManyWindows() {
          for (let index = 0; index < 50; index++) window.open('/?window=' + index);
          showStatus('Done');
        }`
    }),
    '/download': () => createAttachment('../../x', 'harmless\n')
  }
};
