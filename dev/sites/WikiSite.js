const { renderList } = require('./Html');

module.exports = {
  subdomain: 'wiki',
  name: 'Wiki',
  color: '#343a40',
  description: 'Two short reference pages',
  routes: {
    '/': () => ({
      title: 'Tide – Wiki',
      body: `<h1>Tide</h1><small>From Wiki, the small encyclopedia</small>
        <p>Tides are the rise and fall of the sea, caused by the gravity of the <a href="/moon">Moon</a>
        and the Sun. Most coasts see two high tides a day.</p>
        <h2>Today at the harbour</h2>
        ${renderList([
          '<b>Low water</b><small>04:12 · 0.8 m</small>',
          '<b>High water</b><small>10:26 · 5.1 m</small>',
          '<b>Low water</b><small>16:38 · 0.9 m</small>',
          '<b>High water</b><small>22:51 · 4.9 m</small>'
        ])}`
    }),
    '/moon': () => ({
      title: 'Moon – Wiki',
      body: `<h1>Moon</h1><small>From Wiki, the small encyclopedia</small>
        <p>The Moon is the Earth's only natural satellite, and the main cause of the <a href="/">tide</a>.</p>`
    })
  }
};
